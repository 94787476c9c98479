import { useMessages } from './use-messages';
import { useCurrentUser } from './use-session';
import { useShares } from './use-shares';
import { useVaults } from './use-vaults';

/**
 * The owner's vault with the lists that the sharing and emergency screens combine. `query` has data
 * only when every list has, so that no screen understates what a grantee would receive.
 */
export function useSharingData() {
  const { vaultId } = useCurrentUser();
  const vaults = useVaults();
  const shares = useShares();
  const messages = useMessages(vaultId);
  return {
    vault: vaults.data?.find(({ id }) => id === vaultId),
    shares: shares.data ?? [],
    messages: messages.data ?? [],
    query: [vaults, messages].find(({ data }) => data === undefined) ?? shares,
  };
}
