import noop from "lodash/noop";
import PQueue from "p-queue";
import pTimeout from "p-timeout";

import type { TextBox } from "@/src/domain/pageMatching";

import type { CameraFrame, CameraService, TextRecognizer } from "./appServices";

const FRAME_INTERVAL_MS = 400;
const CAPTURE_TIMEOUT_MS = 5_000;
const MAX_CONSECUTIVE_FAILURES = 4;

type ScanHandlers = { onFrameRead(textBoxes: TextBox[]): void; onFailure(): void };

export type FrameScanner = {
  /** Reads frames until the returned function is called or several frames in a row fail. */
  startScanning(handlers: ScanHandlers): () => void;
};

export function createFrameScanner(
  camera: CameraService,
  textRecognizer: TextRecognizer,
): FrameScanner {
  // iOS rejects overlapping captures, and a restart can overlap the previous scan's last frame.
  const frameQueue = new PQueue({ concurrency: 1 });

  // An Android capture can stay pending forever.
  async function captureWithTimeout(): Promise<CameraFrame> {
    const pendingFrame = camera.captureFrame();
    try {
      return await pTimeout(pendingFrame, { milliseconds: CAPTURE_TIMEOUT_MS });
    } catch (error) {
      pendingFrame.then((lateFrame) => lateFrame.release(), noop);
      throw error;
    }
  }

  async function readFrame(): Promise<TextBox[]> {
    const frame = await captureWithTimeout();
    try {
      return await textRecognizer.recognizeText(frame);
    } finally {
      frame.release();
    }
  }

  function startScanning({ onFrameRead, onFailure }: ScanHandlers): () => void {
    let isStopped = false;
    let failureCount = 0;
    let timer = setTimeout(scanFrame, 0);

    async function scanFrame(): Promise<void> {
      const startTimeMs = Date.now();
      const textBoxes = await frameQueue.add(readFrame).catch(() => null);
      if (isStopped) return;

      failureCount = textBoxes ? 0 : failureCount + 1;
      if (failureCount === MAX_CONSECUTIVE_FAILURES) return onFailure();
      timer = setTimeout(scanFrame, Math.max(0, startTimeMs + FRAME_INTERVAL_MS - Date.now()));
      if (textBoxes) onFrameRead(textBoxes);
    }

    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }

  return { startScanning };
}
