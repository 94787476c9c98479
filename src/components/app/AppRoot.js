import { ExpoRoot } from 'expo-router';
import { RuntimeContext } from '../../hooks/use-runtime';

/** `routes` is the `require.context` of app/, which only an entry point may import. */
export function AppRoot({ runtime, routes }) {
  return (
    <RuntimeContext value={runtime}>
      <ExpoRoot context={routes} />
    </RuntimeContext>
  );
}
