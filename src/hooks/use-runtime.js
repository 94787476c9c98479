import { createContext, use } from 'react';

export const RuntimeContext = createContext(null);

export function useRuntime() {
  return use(RuntimeContext);
}

export function useAdapters() {
  return useRuntime().adapters;
}

export function useApiClient() {
  return useRuntime().apiClient;
}
