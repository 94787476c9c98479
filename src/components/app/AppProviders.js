import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useRuntime } from '../../hooks/use-runtime';
import { ReauthenticationProvider } from '../auth/ReauthenticationProvider';
import { DialogProvider } from '../common/DialogProvider';
import { ToastProvider } from '../common/ToastProvider';
import { AppLock } from './AppLock';

export function AppProviders({ children }) {
  const { queryClient } = useRuntime();
  return (
    <QueryClientProvider client={queryClient}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <AppLock>
            <ToastProvider>
              <DialogProvider>
                <ReauthenticationProvider>{children}</ReauthenticationProvider>
              </DialogProvider>
            </ToastProvider>
          </AppLock>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </QueryClientProvider>
  );
}
