import { type AudioPlayerOptions, setAudioModeAsync } from "expo-audio";

export const AUDIO_PLAYER_OPTIONS: AudioPlayerOptions = {
  updateInterval: 100,
  // iOS otherwise deactivates the shared session after a clip, which can stop a starting video.
  keepAudioSessionActive: true,
};

export function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "doNotMix" });
}
