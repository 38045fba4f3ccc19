import clamp from "lodash/clamp";

import { createObservable, type Observable } from "@/src/utils/observable";

const STALL_TIMEOUT_MS = 15_000;

export type PlaybackStatus = "loading" | "playing" | "paused" | "ended" | "failed";
export type PlaybackState = { status: PlaybackStatus; positionSec: number };

/** The differences between the audio and the video player. */
export type PlayerAdapter = {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  subscribe(onChange: (changes: Partial<PlaybackState>) => void): () => void;
};

export type Playback = {
  state: Observable<PlaybackState>;
  durationSec: number;
  /** Starts playing and tracks the player until the returned function is called. */
  start(): () => void;
  /** Continues, or starts again from the beginning after the end. */
  play(): Promise<void>;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
};

export function createPlayback(player: PlayerAdapter, durationSec: number): Playback {
  const state = createObservable<PlaybackState>({ status: "loading", positionSec: 0 });
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = undefined;
  }

  function updateState(changes: Partial<PlaybackState>): void {
    state.setValue({ ...state.getValue(), ...changes });
    if (state.getValue().status === "loading") {
      stallTimer ??= setTimeout(() => updateState({ status: "failed" }), STALL_TIMEOUT_MS);
    } else {
      cancelStallTimer();
    }
  }

  // A player reports its end or an error in one event only, so both hold until the user acts.
  function handlePlayerChange(changes: Partial<PlaybackState>): void {
    const { status } = state.getValue();
    if (status === "ended" || status === "failed") return;
    updateState(changes.status === "ended" ? { ...changes, positionSec: durationSec } : changes);
  }

  async function seekTo(targetSec: number): Promise<void> {
    const positionSec = clamp(targetSec, 0, durationSec);
    const hasEnded = state.getValue().status === "ended";
    if (hasEnded && positionSec === durationSec) return;
    // Android would otherwise resume by itself after a seek from the end.
    if (hasEnded) player.pause();
    updateState(hasEnded ? { positionSec, status: "paused" } : { positionSec });
    await player.seekTo(positionSec);
  }

  async function play(): Promise<void> {
    try {
      if (state.getValue().positionSec >= durationSec) await seekTo(0);
      player.play();
    } catch {
      // iOS throws if it cannot activate the audio session, for example during a call.
      updateState({ status: "failed" });
    }
  }

  function start(): () => void {
    const unsubscribe = player.subscribe(handlePlayerChange);
    updateState({ status: "loading" });
    void play();
    return () => {
      unsubscribe();
      cancelStallTimer();
    };
  }

  return { state, durationSec, start, play, pause: player.pause, seekTo };
}
