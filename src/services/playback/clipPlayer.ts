import { type AudioPlayer, type AudioStatus, createAudioPlayer } from "expo-audio";
import debounce from "lodash/debounce";

import type { MediaLibrary } from "@/src/services/downloads/mediaLibrary";
import { createObservable, type Observable } from "@/src/utils/observable";

import { AUDIO_PLAYER_OPTIONS } from "./audioSession";

const STALL_TIMEOUT_MS = 8_000;

export type ClipStatus = "loading" | "playing" | "failed";

/** `ownerId` identifies the component that started the clip. */
export type Clip = { url: string; ownerId: string; status: ClipStatus };

export type ClipPlayer = {
  currentClip: Observable<Clip | null>;
  playClip(url: string, ownerId: string): void;
  stopClip(): void;
};

/** Plays all word and question clips on one native player, since Android allows only about 40. */
export function createClipPlayer(mediaLibrary: MediaLibrary): ClipPlayer {
  const currentClip = createObservable<Clip | null>(null);
  // iOS reports a failed item, but not a stalled one.
  const restartStallTimer = debounce(failClip, STALL_TIMEOUT_MS);
  let player: AudioPlayer | undefined;

  function stopClip(): void {
    restartStallTimer.cancel();
    currentClip.setValue(null);
    player?.pause();
  }

  function failClip(): void {
    const clip = currentClip.getValue();
    stopClip();
    currentClip.setValue(clip && { ...clip, status: "failed" });
  }

  function handleStatus(status: AudioStatus): void {
    const clip = currentClip.getValue();
    if (!clip || clip.status === "failed") return;
    if (status.error) return failClip();
    // The system pauses the player for a call, or when headphones are unplugged.
    const isInterrupted = clip.status === "playing" && !status.playing && !status.isBuffering;
    if (status.didJustFinish || isInterrupted) return stopClip();
    if (status.playing && !status.isBuffering && status.currentTime > 0) {
      restartStallTimer();
      if (clip.status === "loading") currentClip.setValue({ ...clip, status: "playing" });
    }
  }

  function createPlayer(): AudioPlayer {
    const newPlayer = createAudioPlayer(null, AUDIO_PLAYER_OPTIONS);
    newPlayer.addListener("playbackStatusUpdate", handleStatus);
    return newPlayer;
  }

  function playClip(url: string, ownerId: string): void {
    stopClip();
    currentClip.setValue({ url, ownerId, status: "loading" });
    restartStallTimer();
    try {
      player ??= createPlayer();
      player.replace({ uri: mediaLibrary.resolveUri(url) });
      player.play();
    } catch {
      // iOS throws if it cannot activate the audio session, for example during a call.
      failClip();
    }
  }

  return { currentClip, playClip, stopClip };
}
