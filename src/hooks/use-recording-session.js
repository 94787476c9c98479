import { useNavigation } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createRecordingSession } from '../store/recording-session';
import { useAdapters } from './use-runtime';

const POLL_INTERVAL_MS = 100;

export function useRecordingSession() {
  const { appState, audio, crashReporter, files } = useAdapters();
  const navigation = useNavigation();
  const recorder = audio.useRecorder();
  const session = useMemo(
    () => createRecordingSession({ recorder, files, crashReporter }),
    [recorder, files, crashReporter],
  );
  const isActive = useStore(session.store, ({ phase }) => ['recording', 'paused'].includes(phase));

  useEffect(() => {
    if (!isActive) return undefined;
    const intervalId = setInterval(session.poll, POLL_INTERVAL_MS);
    const unsubscribeBlur = navigation.addListener('blur', () => session.pause('interrupted'));
    const unsubscribeAppState = appState.subscribe((state) => {
      if (state === 'active') session.poll();
      else session.pause('interrupted');
    });
    return () => {
      clearInterval(intervalId);
      unsubscribeBlur();
      unsubscribeAppState();
    };
  }, [isActive, session, appState, navigation]);

  return session;
}
