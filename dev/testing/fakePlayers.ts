import { EventEmitter } from "node:events";

import axios from "axios";
import { useEffect, useState } from "react";

/** Every native audio and video player that the app has created and not released. */
export const fakePlayers = new Set<FakePlayer>();

/**
 * Stands in for the players of expo-audio and expo-video, and emits the events of both. A local
 * file always loads. A remote one is really requested, so the fake server's faults reach it.
 */
export class FakePlayer {
  uri?: string;
  status = "idle";
  playbackRate = 1;
  private positionSec = 0;
  private isPlayRequested = false;
  private request = new AbortController();
  private emitter = new EventEmitter();

  constructor(source) {
    fakePlayers.add(this);
    if (source) this.replace(source);
  }

  get playing() {
    return this.isPlayRequested && this.status === "readyToPlay";
  }

  get currentTime() {
    return this.positionSec;
  }

  set currentTime(positionSec) {
    this.positionSec = positionSec;
    this.emitStatus();
  }

  addListener(eventName, listener) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  replace({ uri }) {
    this.request.abort();
    this.request = new AbortController();
    this.uri = uri;
    this.status = "loading";
    this.positionSec = 0;
    void this.load(uri, this.request.signal);
  }

  play() {
    this.assertNotReleased();
    this.isPlayRequested = true;
    this.emitStatus();
  }

  pause() {
    this.assertNotReleased();
    this.isPlayRequested = false;
    this.emitStatus();
  }

  async seekTo(positionSec) {
    this.currentTime = positionSec;
  }

  setPlaybackRate(rate) {
    this.playbackRate = rate;
  }

  release() {
    this.request.abort();
    fakePlayers.delete(this);
  }

  /** For tests. As on a phone, the end appears in one event only. */
  playToEnd() {
    this.isPlayRequested = false;
    this.emitter.emit("playToEnd");
    this.emitStatus({ didJustFinish: true });
    this.emitStatus();
  }

  /** For tests. Android buffers after each seek. */
  startBuffering() {
    this.status = "loading";
    this.emitStatus();
  }

  private assertNotReleased() {
    if (!fakePlayers.has(this)) throw new Error(`The player of ${this.uri} was already released`);
  }

  private async load(uri, signal) {
    const [outcome] = await Promise.allSettled([
      uri.startsWith("file:") || axios.get(uri, { signal }),
    ]);
    if (signal.aborted) return;
    if (outcome.status === "rejected") {
      this.status = "error";
      return this.emitStatus({ error: outcome.reason.message });
    }
    this.status = "readyToPlay";
    this.currentTime = 0.01;
  }

  private emitStatus(audioStatus = {}) {
    const { status, playing, currentTime, playbackRate } = this;
    this.emitter.emit("statusChange", { status });
    this.emitter.emit("playingChange", { isPlaying: playing });
    this.emitter.emit("timeUpdate", { currentTime });
    this.emitter.emit("playbackStatusUpdate", {
      playing,
      currentTime,
      playbackRate,
      duration: 30,
      isLoaded: status === "readyToPlay",
      isBuffering: status === "loading",
      didJustFinish: false,
      error: null,
      ...audioStatus,
    });
  }
}

export function useFakePlayer(source) {
  const [player] = useState(() => new FakePlayer(source));
  useEffect(() => () => player.release(), [player]);
  return player;
}

export function listPlayingPlayers() {
  return [...fakePlayers].filter((player) => player.playing);
}
