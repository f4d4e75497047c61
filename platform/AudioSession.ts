import { setAudioModeAsync } from 'expo-audio';

/** The one system audio session, which the microphone and the players share. */
export class AudioSession {
  capturing = false;

  /** Makes players audible with the silent switch on, and leaves other apps' sound playing. */
  async prepare(): Promise<void> {
    // On iOS a new mode would take the microphone away.
    if (this.capturing) return;
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    });
  }
}
