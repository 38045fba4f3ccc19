import type { VideoPlayer, VideoPlayerStatus } from "expo-video";

import type { PlaybackStatus, PlayerAdapter } from "./playback";

const TIME_UPDATE_INTERVAL_SEC = 0.2;

export function configureVideoPlayer(player: VideoPlayer): void {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
}

function getPlaybackStatus(playerStatus: VideoPlayerStatus, isPlaying: boolean): PlaybackStatus {
  if (playerStatus === "error") return "failed";
  if (playerStatus === "loading") return "loading";
  return isPlaying ? "playing" : "paused";
}

export function createVideoAdapter(player: VideoPlayer): PlayerAdapter {
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: async (positionSec) => {
      player.currentTime = positionSec;
    },
    subscribe: (onChange) => {
      const subscriptions = [
        player.addListener("statusChange", ({ status }) => {
          onChange({ status: getPlaybackStatus(status, player.playing) });
        }),
        player.addListener("playingChange", ({ isPlaying }) => {
          onChange({ status: getPlaybackStatus(player.status, isPlaying) });
        }),
        player.addListener("timeUpdate", ({ currentTime }) => {
          onChange({ positionSec: currentTime });
        }),
        player.addListener("playToEnd", () => onChange({ status: "ended" })),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
