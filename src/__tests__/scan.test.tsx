import { renderHook, screen, waitFor } from "@testing-library/react-native";
import { StatusBar } from "expo-status-bar";
import { Vibration } from "react-native";

import { advanceClock, startFakeClock } from "@/dev/testing/fakeClock";
import { storeJson } from "@/dev/testing/fakeDevice";
import { installApp, launchApp } from "@/dev/testing/testApp";
import {
  listControlLabels,
  openPage,
  openTab,
  pressControl,
  setAppState,
} from "@/dev/testing/userActions";
import { useScanTimeouts } from "@/src/components/scan/useScanTimeouts";

async function launchWithFakeClock() {
  startFakeClock({ advanceTimers: true });
  const app = await launchApp();
  await screen.findByTestId("camera-preview");
  return app;
}

test("vibrates once on a match", async () => {
  const vibrate = jest.spyOn(Vibration, "vibrate").mockImplementation(() => {});
  const app = await launchApp();

  app.holdPages("a1-1-p4");
  await screen.findByRole("heading", { name: "Page 4" });

  expect(vibrate).toHaveBeenCalledTimes(1);
});

test.each([
  ["scanned", async () => {}],
  ["typed", () => openPage(4)],
])("offers a %s page instead of reopening it after Back", async (_, openWithoutCamera) => {
  const app = await launchApp();
  await openWithoutCamera();
  app.holdPages("a1-1-p4");
  await pressControl("Back");

  const captureFrame = jest.spyOn(app.services.camera, "captureFrame");
  await waitFor(() => expect(captureFrame.mock.calls.length).toBeGreaterThan(1));

  expect(screen.getByRole("button", { name: "Open page 4" })).toBeOnTheScreen();
});

test("offers both of two facing pages", async () => {
  const app = await launchApp();

  app.holdPages("a1-1-p4", "a1-1-p5");

  await waitFor(() =>
    expect(listControlLabels(/^Open page/)).toEqual(["Open page 4", "Open page 5"]),
  );
});

test("keeps scanning after a page without content", async () => {
  const app = await launchApp();
  app.holdPages("a1-1-p2");
  await screen.findByText("This page has no digital content");

  app.holdPages("a1-1-p6");

  expect(await screen.findByRole("heading", { name: "Page 6" })).toBeOnTheScreen();
});

test("remembers the chosen volume after a relaunch", async () => {
  const app = await launchApp();
  await pressControl("Book to scan: Auto");
  await pressControl("Mein Tag, A1.2", "radio");
  await screen.findByRole("button", { name: "Book to scan: A1.2" });

  await app.relaunch();

  expect(await screen.findByRole("button", { name: "Book to scan: A1.2" })).toBeOnTheScreen();
});

test("the torch switch turns the camera's torch on", async () => {
  const { services } = await launchApp();

  await pressControl("Torch", "switch");

  expect(screen.UNSAFE_getByType(services.camera.Preview).props.isTorchOn).toBe(true);
});

test("the status bar is light over the camera and dark on another tab", async () => {
  await launchApp();
  await screen.findByTestId("camera-preview");
  const listStyles = () => screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.style);
  expect(listStyles()).toEqual(["dark", "light"]);

  await openTab("Book");

  expect(listStyles()).toEqual(["dark"]);
});

describe("without a match", () => {
  test.each([
    [7_999, "scanning"],
    [8_000, "hint"],
    [59_999, "hint"],
    [60_000, "paused"],
  ])("the phase after %i ms is %s", async (durationMs, expectedPhase) => {
    startFakeClock();
    const { result } = renderHook(() => useScanTimeouts(true, ""));

    await advanceClock(durationMs);

    expect(result.current.phase).toBe(expectedPhase);
  });

  test("shows the hint after 8 seconds", async () => {
    await launchWithFakeClock();

    await advanceClock(8_000);

    expect(screen.getByText("Hold the whole page flat, good light")).toBeOnTheScreen();
  });

  test("finds a page of another volume after Search all books", async () => {
    storeJson("settings", { lastVolumeId: "a1-1" });
    const app = await launchWithFakeClock();
    app.holdPages("a2-1-p4");
    await advanceClock(8_000);

    await pressControl("Search all books");

    expect(await screen.findByText("A2.1 · Module 1")).toBeOnTheScreen();
  });

  test("unmounts the camera after 60 seconds", async () => {
    await launchWithFakeClock();

    await advanceClock(60_000);

    expect(screen.queryByTestId("camera-preview")).toBeNull();
  });

  test("scans again after Keep scanning", async () => {
    const app = await launchWithFakeClock();
    await advanceClock(60_000);
    app.holdPages("a1-1-p4");

    await pressControl("Keep scanning");

    expect(await screen.findByRole("heading", { name: "Page 4" })).toBeOnTheScreen();
  });
});

test.each([
  ["on another tab", () => openTab("Book")],
  ["in the background", () => setAppState("background")],
])("unmounts the camera %s", async (_, leaveScan) => {
  await launchApp();
  await screen.findByTestId("camera-preview");

  await leaveScan();

  expect(screen.queryByTestId("camera-preview", { includeHiddenElements: true })).toBeNull();
});

describe("camera permission", () => {
  async function launchWithCamera(cameraState) {
    const app = await installApp();
    Object.assign(app.cameraState, cameraState);
    await app.launch();
    return app;
  }

  test("explains the camera before the system's prompt", async () => {
    const app = await launchWithCamera({ permission: "undetermined" });

    await screen.findByText("Show Buchfink your book");

    expect(app.cameraState.permission).toBe("undetermined");
  });

  test.each([
    ["granted", "Point at a page of your book"],
    ["denied", "Buchfink can’t see your book"],
  ])("follows the answer %s to the system's prompt", async (promptAnswer, expectedText) => {
    await launchWithCamera({ permission: "undetermined", promptAnswer });

    await pressControl("Start scanning");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("is read again on return from the system settings", async () => {
    await launchWithCamera({ permission: "denied" });

    await pressControl("Open settings");
    setAppState("background");
    setAppState("active");

    expect(await screen.findByTestId("camera-preview")).toBeOnTheScreen();
  });

  test("a camera that never reports its start counts as failed", async () => {
    startFakeClock({ advanceTimers: true });
    const app = await installApp();
    app.services.camera.Preview = jest.fn(() => null);
    await app.launch();
    await screen.findByText("Point at a page of your book");

    await advanceClock(7_000);

    expect(screen.getByText("The camera isn’t working")).toBeOnTheScreen();
  });

  test("a camera that fails to start offers Retry and page entry", async () => {
    await launchWithCamera({ isBroken: true });

    await screen.findByText("The camera isn’t working");

    expect(listControlLabels(/Retry|page number/)).toEqual(["Retry", "Type page number"]);
  });
});
