import { useEffect, useEffectEvent, useState } from "react";

import { useAppStateListener } from "@/src/hooks/useAppState";
import { useObservable } from "@/src/hooks/useObservable";
import { useRuntime } from "@/src/hooks/useRuntime";
import {
  createPlayback,
  type Playback,
  type PlayerAdapter,
} from "@/src/services/playback/playback";

type Options = {
  /** Only the first render's adapter is used. */
  adapter: PlayerAdapter;
  durationSec: number;
  playedEvent: "video_played" | "audio_played";
  onFailure(): void;
};

/** Starts playing on mount. The calling component does not re-render as the position changes. */
export function usePlayback({ adapter, durationSec, playedEvent, onFailure }: Options): Playback {
  const { trackEvent } = useRuntime();
  const [playback] = useState(() => createPlayback(adapter, durationSec));
  const hasFailed = useObservable(playback.state, ({ status }) => status === "failed");
  const handleFailure = useEffectEvent(onFailure);

  useEffect(() => {
    const unsubscribe = playback.state.subscribe(() => {
      if (playback.state.getValue().status !== "playing") return;
      unsubscribe();
      trackEvent(playedEvent);
    });
    return unsubscribe;
  }, [playback, playedEvent, trackEvent]);
  useEffect(() => playback.start(), [playback]);
  useEffect(() => {
    if (hasFailed) handleFailure();
  }, [hasFailed]);
  // Also on return, because the system resumes a player that it interrupted.
  useAppStateListener(playback.pause);

  return playback;
}
