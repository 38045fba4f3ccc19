import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useId } from "react";

import type { ClipStatus } from "@/src/services/playback/clipPlayer";

import { useObservable } from "./useObservable";
import { useRuntime } from "./useRuntime";

type ClipControls = { status: ClipStatus | "idle"; playClip(): void };

/** Controls the clip at `url`. A clip stops when the component that started it leaves the screen. */
export function useClip(url: string | undefined): ClipControls {
  const { clipPlayer } = useRuntime();
  const ownerId = useId();
  const status = useObservable(clipPlayer.currentClip, (clip) =>
    clip && clip.url === url ? clip.status : "idle",
  );

  const stopOwnClip = useCallback(() => {
    if (clipPlayer.currentClip.getValue()?.ownerId === ownerId) clipPlayer.stopClip();
  }, [clipPlayer, ownerId]);
  useFocusEffect(useCallback(() => stopOwnClip, [stopOwnClip]));

  const playClip = useCallback(() => {
    if (url) clipPlayer.playClip(url, ownerId);
  }, [clipPlayer, ownerId, url]);

  return { status, playClip };
}

/** Like `useClip`, and plays the clip on mount and whenever `url` changes. */
export function useAutoplayClip(url: string | undefined): ClipControls {
  const { status, playClip } = useClip(url);
  useEffect(() => playClip(), [playClip]);
  return { status, playClip };
}
