import { type ReactNode, useEffect, useEffectEvent, useState } from "react";

import type { TextBox } from "@/src/domain/pageMatching";
import { useRuntime } from "@/src/hooks/useRuntime";

type Props = { isTorchOn: boolean; onFrameRead(textBoxes: TextBox[]): void; onFailure(): void };

/** Shows the preview and reads its frames for as long as it is mounted. */
export function LiveCamera({ isTorchOn, onFrameRead, onFailure }: Props): ReactNode {
  const { camera, frameScanner } = useRuntime();
  const [isReady, setIsReady] = useState(false);
  const handleFrameRead = useEffectEvent(onFrameRead);
  const handleFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (!isReady) return undefined;
    return frameScanner.startScanning({ onFrameRead: handleFrameRead, onFailure: handleFailure });
  }, [frameScanner, isReady]);

  return (
    <camera.Preview isTorchOn={isTorchOn} onReady={() => setIsReady(true)} onError={onFailure} />
  );
}
