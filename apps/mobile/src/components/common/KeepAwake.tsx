import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen from locking while mounted. */
export function KeepAwake() {
  // Deactivation rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
