import { startFakeClock } from "@/dev/testing/fakeClock";
import { createPlayback } from "@/src/services/playback/playback";

function startPlayback(overrides = {}) {
  const player = {
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    subscribe: jest.fn(() => jest.fn()),
    ...overrides,
  };
  const playback = createPlayback(player, 30);
  const stopPlayback = playback.start();
  const [[reportChange]] = player.subscribe.mock.calls;
  return {
    player,
    playback,
    stopPlayback,
    reportChange,
    getStatus: () => playback.state.getValue().status,
  };
}

beforeEach(() => startFakeClock());

test("fails after 15 seconds of buffering, although the player keeps reporting it", () => {
  const { reportChange, getStatus } = startPlayback();

  jest.advanceTimersByTime(10_000);
  reportChange({ status: "loading" });
  jest.advanceTimersByTime(5_000);

  expect(getStatus()).toBe("failed");
});

test("fails after 15 seconds of buffering that follow a second start", () => {
  const { playback, stopPlayback, getStatus } = startPlayback();
  stopPlayback();

  playback.start();
  jest.advanceTimersByTime(15_000);

  expect(getStatus()).toBe("failed");
});

test("does not fail during a long pause", () => {
  const { reportChange, getStatus } = startPlayback();
  reportChange({ status: "paused" });

  jest.advanceTimersByTime(60_000);

  expect(getStatus()).toBe("paused");
});

test("stays failed when the next event has no error", () => {
  const { reportChange, getStatus } = startPlayback();
  reportChange({ status: "failed" });

  reportChange({ status: "paused" });

  expect(getStatus()).toBe("failed");
});

test("fails when the player throws on play", () => {
  const { getStatus } = startPlayback({
    play: () => {
      throw new Error("Audio is unavailable");
    },
  });

  expect(getStatus()).toBe("failed");
});

test.each([
  [-5, 0],
  [35, 30],
])("limits a seek to %d s to %d s", async (targetSec, expectedSec) => {
  const { player, playback } = startPlayback();

  await playback.seekTo(targetSec);

  expect(player.seekTo).toHaveBeenCalledWith(expectedSec);
});
