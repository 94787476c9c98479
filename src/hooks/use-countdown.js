import { useEffect, useState } from 'react';
import { getRemainingTime, getWaitingProgress } from '../utils/access-requests';
import { useRefetchLists } from './use-refresh';

const TICK_INTERVAL_MS = 20_000;

/** The remaining time and progress of a waiting access request. */
export function useCountdown(request) {
  const refetchLists = useRefetchLists();
  const [now, setNow] = useState(() => Date.now());

  useEffect(() => {
    const tickTimer = setInterval(() => {
      setNow(Date.now());
      // The server's clock opens access, so the lists are polled until the request's status changes.
      if (Date.now() >= Date.parse(request.opensAt)) refetchLists();
    }, TICK_INTERVAL_MS);
    return () => clearInterval(tickTimer);
  }, [refetchLists, request.opensAt]);

  return {
    remainingTime: getRemainingTime(request.opensAt, now),
    progress: getWaitingProgress(request, now),
  };
}
