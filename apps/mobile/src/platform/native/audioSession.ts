import { setAudioModeAsync } from 'expo-audio';

/**
 * Sets the audio mode that the player, the recorder and speech share. A call resets every omitted
 * option, so all three use this one set.
 */
export function configureAudioSession({ allowsRecording }: { allowsRecording: boolean }) {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    // When false, returning to the app also restarts a track that unplugged headphones paused.
    shouldPlayInBackground: true,
    // iOS shows lock-screen controls only for a session that does not mix with others.
    interruptionMode: 'doNotMix',
  });
}
