import { act, render, renderHook, screen, waitFor } from "@testing-library/react-native";

import { FakePlayer } from "@/dev/testing/fakePlayers";
import { createMediaUrl } from "@/dev/testing/fixtureCourse";
import { startTestRuntime } from "@/dev/testing/testRuntime";
import { findControl, listControlLabels } from "@/dev/testing/userActions";
import { FullScreenOverlay } from "@/src/components/player/FullScreenOverlay";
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

function createLocalPlayback() {
  return createPlayback(createAudioAdapter(new FakePlayer({ uri: "file:///track.m4a" })), 30);
}

test("the transcript shows the catalog's text when its timed lines fail to load", async () => {
  const { server, runtime, catalog, wrapper } = await startTestRuntime();
  server.setFault({ type: "captivePortal" });
  const track = catalog.audioExercisesById.get("track-3");

  render(<Transcript track={track} playback={createLocalPlayback()} />, { wrapper });
  await waitFor(() => expect(server.requests).toHaveLength(1));
  await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));

  expect(screen.getByText("Mila: Hallo, Jonas! Jonas: Guten Morgen!")).toBeOnTheScreen();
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
