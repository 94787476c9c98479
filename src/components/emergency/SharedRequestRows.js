import { useActiveRequests } from '../../hooks/use-access-requests';
import { RowGroup } from '../common/RowGroup';
import { RequestRow } from './RequestRow';

/** The requests on a shared vault that are still waiting, or that the user can confirm. */
export function SharedRequestRows({ vault }) {
  const requests = useActiveRequests(vault.id).filter(
    (request) => request.status === 'waiting' || request.canConfirm,
  );
  return (
    <RowGroup>
      {requests.map((request) => (
        <RequestRow key={request.id} vault={vault} request={request} />
      ))}
    </RowGroup>
  );
}
