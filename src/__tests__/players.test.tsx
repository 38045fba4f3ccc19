import { act, fireEvent, render, renderHook, screen, waitFor } from "@testing-library/react-native";

import { FakePlayer } from "@/dev/testing/fakePlayers";
import { createMediaUrl } from "@/dev/testing/fixtureCourse";
import { trackUpdates } from "@/dev/testing/renderTracker";
import { launchApp } from "@/dev/testing/testApp";
import { stripHashes } from "@/dev/testing/testDownloads";
import { startTestRuntime } from "@/dev/testing/testRuntime";
import {
  findControl,
  findPlayingPlayer,
  listControlLabels,
  openPage,
  pressAndroidBack,
  pressControl,
  setAppState,
} from "@/dev/testing/userActions";
import { FullScreenOverlay } from "@/src/components/player/FullScreenOverlay";
import { SeekBar } from "@/src/components/player/SeekBar";
import { Transcript } from "@/src/components/player/Transcript";
import { TransportControls } from "@/src/components/player/TransportControls";
import { usePlayback } from "@/src/components/player/usePlayback";
import { createAudioAdapter } from "@/src/services/playback/audioAdapter";
import { createPlayback } from "@/src/services/playback/playback";

const mockWakeLock = { isActive: false };

jest.mock("expo-keep-awake", () => ({
  useKeepAwake: () =>
    jest.requireActual("react").useEffect(() => {
      mockWakeLock.isActive = true;
      return () => {
        mockWakeLock.isActive = false;
      };
    }, []),
}));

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

function createLocalPlayback() {
  return createPlayback(createAudioAdapter(new FakePlayer({ uri: "file:///track.m4a" })), 30);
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

test("Back in full screen returns to the portrait player", async () => {
  const { app } = await startPlaying(VIDEO);
  const { lockLandscape, lockPortrait } = app.services.screenOrientation;
  await pressControl("Full screen");

  pressAndroidBack();

  expect(screen.getByRole("button", { name: "Full screen" })).toBeOnTheScreen();
  expect(lockPortrait.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    lockLandscape.mock.invocationCallOrder[0],
  );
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

test("the transcript shows the catalog's text when its timed lines fail to load", async () => {
  const { server, runtime, catalog, wrapper } = await startTestRuntime();
  server.setFault({ type: "captivePortal" });
  const track = catalog.audioExercisesById.get("track-3");

  render(<Transcript track={track} playback={createLocalPlayback()} />, { wrapper });
  await waitFor(() => expect(server.requests).toHaveLength(1));
  await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));

  expect(screen.getByText("Mila: Hallo, Jonas! Jonas: Guten Morgen!")).toBeOnTheScreen();
});

test("a listening exercise is downloaded from its player", async () => {
  const { app } = await startPlaying(LISTENING);

  await pressControl("Download Nach der Schule");

  await findControl("Delete download of Nach der Schule");
  expect(stripHashes(app.disk.files.keys())).toEqual(["track-3.m4a", "track-3.vtt"]);
});

describe("a pause", () => {
  async function renderWhilePlaying(Controls) {
    const { wrapper } = await startTestRuntime();
    const playback = createLocalPlayback();
    playback.start();
    render(<Controls playback={playback} />, { wrapper });
    return playback;
  }

  test("in full screen shows the controls and no longer offers to show them", async () => {
    const playback = await renderWhilePlaying(FullScreenOverlay);
    await findControl("Show controls");

    act(() => playback.pause());

    expect(listControlLabels(/controls|^Play$/)).toEqual(["Play"]);
  });

  test("stops keeping the screen awake", async () => {
    const playback = await renderWhilePlaying(TransportControls);
    await waitFor(() => expect(mockWakeLock.isActive).toBe(true));

    act(() => playback.pause());

    expect(mockWakeLock.isActive).toBe(false);
  });
});

describe("the played event", () => {
  async function renderPlayback(fault = null) {
    const { server, runtime, wrapper } = await startTestRuntime();
    server.setFault(fault);
    const player = new FakePlayer({ uri: `${server.url}/${createMediaUrl("track-3", "m4a")}` });
    const options = {
      adapter: createAudioAdapter(player),
      durationSec: 30,
      playedEvent: "audio_played",
      onFailure: jest.fn(),
    };
    renderHook(() => usePlayback(options), { wrapper });
    await waitFor(() => expect(player.status).not.toBe("loading"));

    /** Sends a sentinel event, which arrives after those of the hook. */
    async function listEventNames() {
      runtime.trackEvent("app_opened");
      await waitFor(() => expect(server.events.at(-1)?.event).toBe("app_opened"));
      return server.events.slice(0, -1).map(({ event }) => event);
    }

    return { player, listEventNames };
  }

  test("is not sent for a failed load", async () => {
    const { listEventNames } = await renderPlayback({
      type: "status",
      statusCode: 500,
      requestCount: 1,
    });

    expect(await listEventNames()).toEqual([]);
  });

  test("is sent once although playback resumes", async () => {
    const { player, listEventNames } = await renderPlayback();

    player.pause();
    player.play();

    expect(await listEventNames()).toEqual(["audio_played"]);
  });
});
