import { usePreventRemove } from "@react-navigation/native";
import noop from "lodash/noop";
import { useEffect, useState } from "react";

import { useRuntime } from "@/src/hooks/useRuntime";

/** Our own landscape layout, because native full screen would hide our subtitles. Back ends it. */
export function useFullScreen(): [boolean, (isFullScreen: boolean) => void] {
  const { screenOrientation } = useRuntime();
  const [isFullScreen, setIsFullScreen] = useState(false);
  usePreventRemove(isFullScreen, () => setIsFullScreen(false));

  useEffect(() => {
    if (!isFullScreen) return undefined;
    // The layout also works in portrait, so a refused lock needs no handling.
    screenOrientation.lockLandscape().catch(noop);
    return () => {
      screenOrientation.lockPortrait().catch(noop);
    };
  }, [isFullScreen, screenOrientation]);

  return [isFullScreen, setIsFullScreen];
}
