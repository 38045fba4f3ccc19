import { type ReactNode, useEffect, useEffectEvent, useState } from "react";

import type { TextBox } from "@/src/domain/pageMatching";
import { useRuntime } from "@/src/hooks/useRuntime";
import { useTimeout } from "@/src/hooks/useTimeout";

/** Android reports neither readiness nor an error for a camera that another app is using. */
const START_TIMEOUT_MS = 7_000;

type Props = { isTorchOn: boolean; onFrameRead(textBoxes: TextBox[]): void; onFailure(): void };

/** Shows the preview and reads its frames for as long as it is mounted. */
export function LiveCamera({ isTorchOn, onFrameRead, onFailure }: Props): ReactNode {
  const { camera, frameScanner } = useRuntime();
  const [isReady, setIsReady] = useState(false);
  const handleFrameRead = useEffectEvent(onFrameRead);
  const handleFailure = useEffectEvent(onFailure);
  useTimeout(onFailure, isReady ? null : START_TIMEOUT_MS);

  useEffect(() => {
    if (!isReady) return undefined;
    return frameScanner.startScanning({ onFrameRead: handleFrameRead, onFailure: handleFailure });
  }, [frameScanner, isReady]);

  // iOS ignores a torch that is set before the camera runs.
  return (
    <camera.Preview
      isTorchOn={isTorchOn && isReady}
      onReady={() => setIsReady(true)}
      onError={onFailure}
    />
  );
}
