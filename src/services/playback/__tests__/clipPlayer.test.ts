import { startFakeClock } from "@/dev/testing/fakeClock";
import { fakePlayers } from "@/dev/testing/fakePlayers";
import { createClipPlayer } from "@/src/services/playback/clipPlayer";

async function startClip() {
  startFakeClock();
  const { playClip, currentClip } = createClipPlayer({ resolveUri: (url) => `file:///${url}` });
  playClip("word.m4a", "owner");
  await jest.advanceTimersByTimeAsync(0);
  return { currentClip, player: [...fakePlayers].at(-1) };
}

test("a clip that stops advancing fails after 8 seconds", async () => {
  const { currentClip } = await startClip();

  jest.advanceTimersByTime(8_000);

  expect(currentClip.getValue().status).toBe("failed");
});

test("a clip that the system pauses ends without failing", async () => {
  const { currentClip, player } = await startClip();

  player.pause();
  jest.advanceTimersByTime(8_000);

  expect(currentClip.getValue()).toBeNull();
});
