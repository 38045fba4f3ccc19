import type { AudioPlayer, AudioStatus } from "expo-audio";

import type { PlaybackStatus, PlayerAdapter } from "./playback";

function getPlaybackStatus(status: AudioStatus): PlaybackStatus {
  if (status.error) return "failed";
  if (status.didJustFinish) return "ended";
  if (status.isBuffering || !status.isLoaded || !status.duration) return "loading";
  return status.playing ? "playing" : "paused";
}

export function createAudioAdapter(player: AudioPlayer): PlayerAdapter {
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    // The default tolerance on iOS is infinite.
    seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
    subscribe: (onChange) => {
      const subscription = player.addListener("playbackStatusUpdate", (status) => {
        onChange({ status: getPlaybackStatus(status), positionSec: status.currentTime });
      });
      return () => subscription.remove();
    },
  };
}

/** Keeps `player` at `rate` until the returned function is called. */
export function enforcePlaybackRate(player: AudioPlayer, rate: number): () => void {
  player.setPlaybackRate(rate, "high");
  // iOS resumes at normal speed after an interruption.
  const subscription = player.addListener("playbackStatusUpdate", (status) => {
    if (status.playing && status.playbackRate !== rate) player.setPlaybackRate(rate, "high");
  });
  return () => subscription.remove();
}
