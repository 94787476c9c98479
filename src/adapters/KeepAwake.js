import { useKeepAwake } from 'expo-keep-awake';

/** Prevents sleep while it is mounted; sleep pauses recording, playback and downloads. */
export function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
