import { act, screen, waitFor } from '@testing-library/react-native';
import { queryKeys } from '../../src/store/query-keys';
import { renderApp } from '../support/render-app';

export async function renderEntryDetail(user, entry) {
  const app = await renderApp({ user, location: `/vault/${entry.vaultId}/entries/${entry.id}` });
  await screen.findByRole('heading', { name: entry.title });
  return app;
}

/** Replaces the fetched list, for states that are slow or impossible to create over the API. */
export async function setCachedEntries({ queryClient }, vaultId, entries) {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await act(async () => queryClient.setQueryData(queryKeys.entries(vaultId), entries));
}
