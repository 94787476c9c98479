import { useCallback, useState } from 'react';
import { ReauthenticationContext } from '../../hooks/use-reauthentication';
import { useCurrentUser } from '../../hooks/use-session';
import { ReauthenticationDialog } from './ReauthenticationDialog';

export function ReauthenticationProvider({ children }) {
  const user = useCurrentUser();
  const [request, setRequest] = useState(null);
  const promptForCredentials = useCallback(
    () => new Promise((resolve) => setRequest({ resolve })),
    [],
  );

  function resolveRequest(isAuthenticated) {
    setRequest(null);
    request.resolve(isAuthenticated);
  }

  if (request && !user) setRequest(null);

  return (
    <ReauthenticationContext value={promptForCredentials}>
      {children}
      {request && user && (
        <ReauthenticationDialog
          user={user}
          onSuccess={() => resolveRequest(true)}
          onCancel={() => resolveRequest(false)}
        />
      )}
    </ReauthenticationContext>
  );
}
