import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { DialogContext } from '../../hooks/use-dialog';
import { useCurrentUser } from '../../hooks/use-session';
import { Dialog } from './Dialog';

/** Shows the dialogs that `useConfirm` requests, one at a time and in order. */
export function DialogProvider({ children }) {
  const [requests, setRequests] = useState([]);
  const userId = useCurrentUser()?.id;
  const [requestsUserId, setRequestsUserId] = useState(userId);
  const [currentRequest] = requests;

  // A dialog can name a record, so none outlives the session that requested it.
  if (userId !== requestsUserId) {
    setRequestsUserId(userId);
    setRequests([]);
  }

  const confirm = useCallback((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequests((queue) => [...queue, { options, resolve }]));
  }, []);

  function resolveRequest(isConfirmed) {
    setRequests((queue) => queue.filter((request) => request !== currentRequest));
    currentRequest.resolve(isConfirmed);
  }

  return (
    <DialogContext value={confirm}>
      {children}
      {currentRequest && (
        <Dialog
          {...currentRequest.options}
          onConfirm={() => resolveRequest(true)}
          onCancel={() => resolveRequest(false)}
        />
      )}
    </DialogContext>
  );
}
