import { useEffect, useState } from 'react';
import { useAdapters } from './use-runtime';

/** False while the app is in the app switcher or in the background. */
export function useIsAppActive() {
  const { appState } = useAdapters();
  const [isActive, setIsActive] = useState(true);
  useEffect(() => appState.subscribe((state) => setIsActive(state === 'active')), [appState]);
  return isActive;
}
