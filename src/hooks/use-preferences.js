import { useStore } from 'zustand';
import { useRuntime } from './use-runtime';

export function usePreference(name) {
  return useStore(useRuntime().preferencesStore, (preferences) => preferences[name]);
}

export function useSetPreference() {
  const { preferencesStore } = useRuntime();
  return (name, value) => preferencesStore.setState({ [name]: value });
}
