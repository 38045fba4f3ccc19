import { act, fireEvent, screen } from "@testing-library/react-native";

import { fakePlayers } from "@/dev/testing/fakePlayers";
import { trackUpdates } from "@/dev/testing/renderTracker";
import { launchApp } from "@/dev/testing/testApp";
import { stripHashes } from "@/dev/testing/testDownloads";
import {
  findControl,
  findPlayingPlayer,
  openPage,
  pressControl,
  setAppState,
} from "@/dev/testing/userActions";
import { SeekBar } from "@/src/components/player/SeekBar";
import { VideoPlaceholder } from "@/src/components/player/VideoPlaceholder";

const VIDEO = { name: "video", pageNumber: 4, tileLabel: /^Video, 1/, uriPattern: /video-1.*mp4/ };
const LISTENING = {
  name: "listening exercise",
  pageNumber: 5,
  tileLabel: /^Listening exercise, 1/,
  uriPattern: /track-3.*m4a/,
};

async function openPlayer({ pageNumber, tileLabel, uriPattern }, fault = null) {
  const app = await launchApp();
  await openPage(pageNumber);
  app.server.setFault(fault);
  await pressControl(tileLabel);
  return { app, findPlayer: () => findPlayingPlayer(uriPattern) };
}

async function startPlaying(track) {
  const { app, findPlayer } = await openPlayer(track);
  return { app, player: await findPlayer() };
}

function advancePlayer(player, positionSec) {
  act(() => {
    player.currentTime = positionSec;
  });
}

describe.each([VIDEO, LISTENING])("the $name", (track) => {
  test("skips 5 seconds while paused", async () => {
    const { player } = await startPlaying(track);
    advancePlayer(player, 12);
    await pressControl("Pause");

    await pressControl("Forward 5 seconds");

    expect([player.currentTime, player.playing]).toEqual([17, false]);
  });

  test("plays again from the start after its end", async () => {
    const { player } = await startPlaying(track);
    advancePlayer(player, 29.6);
    act(() => player.playToEnd());

    await pressControl("Play again");

    expect((await findPlayingPlayer(track.uriPattern)).currentTime).toBe(0);
  });

  test("pauses when the app goes to the background", async () => {
    const { player } = await startPlaying(track);

    setAppState("background");

    expect(player.playing).toBe(false);
  });

  test("plays after Retry when its first request failed", async () => {
    const fault = {
      type: "status",
      statusCode: 500,
      pathPattern: track.uriPattern,
      requestCount: 1,
    };
    const { findPlayer } = await openPlayer(track, fault);

    await pressControl("Retry");

    expect((await findPlayer()).status).toBe("readyToPlay");
  });

  test("re-renders only the seek bar as its position advances", async () => {
    const { player } = await startPlaying(track);
    // The subtitles arrive on their own, and would count as a further update.
    if (track === VIDEO) await screen.findByText("Hallo, Jonas!");
    const countUpdated = trackUpdates();

    advancePlayer(player, 2);

    expect(screen.getByRole("timer")).toHaveTextContent("0:02");
    expect(countUpdated(screen.root)).toBe(countUpdated(screen.UNSAFE_getByType(SeekBar)));
  });
});

test("a tile with several tracks opens their list", async () => {
  await launchApp();
  await openPage(4);
  await pressControl(/^Listening exercises, 2/);

  await pressControl("In der Pause, Track 2 · 0:30");

  expect((await findPlayingPlayer(/m4a$/)).uri).toContain("track-2");
});

test("a placeholder covers the video until it has loaded", async () => {
  await openPlayer(VIDEO, { type: "stall", pathPattern: VIDEO.uriPattern });

  expect(screen.UNSAFE_getByType(VideoPlaceholder).children).toHaveLength(1);
});

test("a placeholder covers a video whose player was idle before it started loading", async () => {
  await openPlayer(VIDEO, { type: "stall", pathPattern: VIDEO.uriPattern });
  const [player] = fakePlayers;
  player.status = "idle";
  act(() => player.play());

  act(() => player.startBuffering());

  expect(screen.UNSAFE_getByType(VideoPlaceholder).children).toHaveLength(1);
});

test("no placeholder covers a loaded video that buffers at its start", async () => {
  const { player } = await startPlaying(VIDEO);
  await pressControl("Back 5 seconds");

  act(() => player.startBuffering());

  expect(screen.UNSAFE_getByType(VideoPlaceholder).children).toHaveLength(0);
});

test("the subtitle follows the video's position", async () => {
  const { player } = await startPlaying(VIDEO);
  await screen.findByText("Hallo, Jonas!");

  advancePlayer(player, 11);

  expect(screen.getByText("Guten Morgen!")).toBeOnTheScreen();
});

test("subtitles can be switched off", async () => {
  await startPlaying(VIDEO);
  await screen.findByText("Hallo, Jonas!");

  await pressControl("Subtitles", "switch");

  expect(screen.queryByText("Hallo, Jonas!")).toBeNull();
});

test("a screen reader's adjustment of the seek bar seeks", async () => {
  const { player } = await startPlaying(LISTENING);

  fireEvent(screen.getByLabelText("Position"), "valueChange", 3);

  expect(player.currentTime).toBe(3);
});

test("the slow switch sets the rate to 0.75", async () => {
  const { player } = await startPlaying(LISTENING);

  await pressControl(/^Slow speed/, "switch");

  expect(player.playbackRate).toBe(0.75);
});

test("tapping a transcript line seeks to it", async () => {
  const { player } = await startPlaying(LISTENING);
  await pressControl("Transcript", "switch");

  await pressControl("Jonas, Guten Morgen!");

  expect(player.currentTime).toBe(10);
});

test("a listening exercise is downloaded from its player", async () => {
  const { app } = await startPlaying(LISTENING);

  await pressControl("Download Nach der Schule");

  await findControl("Delete download of Nach der Schule");
  expect(stripHashes(app.disk.files.keys())).toEqual(["track-3.m4a", "track-3.vtt"]);
});
