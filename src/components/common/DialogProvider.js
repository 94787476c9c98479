import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { DialogContext } from '../../hooks/use-dialog';
import { Dialog } from './Dialog';

/** Shows the dialogs that `useConfirm` requests, one at a time and in order. */
export function DialogProvider({ children }) {
  const [requests, setRequests] = useState([]);
  const [currentRequest] = requests;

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
