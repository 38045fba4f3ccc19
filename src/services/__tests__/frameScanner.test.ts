import { startFakeClock } from "@/dev/testing/fakeClock";
import { createFrameScanner } from "@/src/services/frameScanner";

function resolveAfter(delayMs, value) {
  return new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

function createScanner() {
  const frame = { release: jest.fn() };
  const captureFrame = jest.fn(async () => frame);
  const recognizeText = jest.fn(async () => []);
  const handlers = { onFrameRead: jest.fn(), onFailure: jest.fn() };
  const { startScanning } = createFrameScanner({ captureFrame }, { recognizeText });
  return { frame, captureFrame, recognizeText, ...handlers, start: () => startScanning(handlers) };
}

beforeEach(() => startFakeClock());

test("reads five frames in two seconds", async () => {
  const scanner = createScanner();

  scanner.start();
  await jest.advanceTimersByTimeAsync(1_999);

  expect(scanner.onFrameRead).toHaveBeenCalledTimes(5);
});

test("a restarted scan waits for the previous scan's recognition", async () => {
  const scanner = createScanner();
  scanner.recognizeText.mockImplementation(() => resolveAfter(3_000, []));
  const stopScanning = scanner.start();
  await jest.advanceTimersByTimeAsync(1_000);

  stopScanning();
  scanner.start();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(scanner.captureFrame).toHaveBeenCalledTimes(1);
});

test("reports no frame after it was stopped", async () => {
  const scanner = createScanner();
  scanner.recognizeText.mockImplementation(() => resolveAfter(300, []));
  const stopScanning = scanner.start();
  await jest.advanceTimersByTimeAsync(100);

  stopScanning();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(scanner.onFrameRead).not.toHaveBeenCalled();
});

test("releases a frame whose recognition fails", async () => {
  const scanner = createScanner();
  scanner.recognizeText.mockRejectedValue(new Error("Recognition failed"));

  scanner.start();
  await jest.advanceTimersByTimeAsync(100);

  expect(scanner.frame.release).toHaveBeenCalledTimes(1);
});

test("continues after a capture that never settles", async () => {
  const scanner = createScanner();
  scanner.captureFrame.mockReturnValueOnce(new Promise(() => {}));

  scanner.start();
  await jest.advanceTimersByTimeAsync(5_100);

  expect(scanner.onFrameRead).toHaveBeenCalledTimes(1);
});

test("releases a frame that arrives after the timeout", async () => {
  const scanner = createScanner();
  const lateFrame = { release: jest.fn() };
  scanner.captureFrame.mockImplementationOnce(() => resolveAfter(6_000, lateFrame));

  scanner.start();
  await jest.advanceTimersByTimeAsync(6_100);

  expect(lateFrame.release).toHaveBeenCalledTimes(1);
});

test("fails after four failed captures in a row", async () => {
  const scanner = createScanner();
  scanner.captureFrame.mockRejectedValue(new Error("Camera is busy"));

  scanner.start();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(scanner.captureFrame).toHaveBeenCalledTimes(4);
  expect(scanner.onFailure).toHaveBeenCalledTimes(1);
});
