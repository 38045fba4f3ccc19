import { render, screen, waitFor } from "@testing-library/react-native";
import { View } from "react-native";

import { createFakeCamera, createFakeCameraState } from "@/dev/fakes/fakeCamera";
import { createFakeDisk, createFakeFileStore } from "@/dev/fakes/fakeFileStore";
import { createFakeNetworkMonitor } from "@/dev/fakes/fakeNetworkMonitor";
import { App } from "@/src/App";
import { createDeviceScreenReader } from "@/src/services/device/deviceScreenReader";

import { fakePlayers } from "./fakePlayers";
import { createFixtureCourse } from "./fixtureCourse";
import { startFixtureServer } from "./fixtureServer";
import { TAB_ROLE } from "./userActions";

function CameraScene() {
  return <View testID="camera-preview" />;
}

function releasePlayers() {
  for (const player of fakePlayers) {
    player.playToEnd();
    player.release();
  }
}

afterEach(releasePlayers);

/** Installs the app on a fake device. The test arranges the returned fakes, then calls `launch`. */
export async function installApp(course = createFixtureCourse()) {
  const fixture = await startFixtureServer(course);
  const cameraState = createFakeCameraState();
  const disk = createFakeDisk();
  const services = {
    contentBaseUrl: fixture.server.url,
    ...createFakeCamera(cameraState, CameraScene),
    fileStore: createFakeFileStore(disk),
    networkMonitor: createFakeNetworkMonitor(),
    screenReader: createDeviceScreenReader(),
    screenOrientation: {
      lockLandscape: jest.fn(async () => {}),
      lockPortrait: jest.fn(async () => {}),
    },
  };

  /** Starts the app without waiting for any screen. */
  function mount() {
    render(<App services={services} />);
  }

  async function launch() {
    mount();
    await screen.findAllByRole(TAB_ROLE, { selected: true });
  }

  async function relaunch() {
    screen.unmount();
    releasePlayers();
    await launch();
  }

  /** Puts the pages under the camera. With no `pageIds`, the camera sees nothing. */
  function holdPages(...pageIds) {
    const pages = course.volumes.flatMap(({ content }) => content.pages);
    cameraState.textBoxes = pages
      .filter(({ id }) => pageIds.includes(id))
      .map((page) => ({ text: page.textFingerprint.join(" "), x: 0, y: 0, width: 1, height: 1 }));
  }

  const setConnection = services.networkMonitor.connection.setValue;
  return {
    ...fixture,
    services,
    cameraState,
    disk,
    setConnection,
    holdPages,
    mount,
    launch,
    relaunch,
  };
}

export async function launchApp(course = createFixtureCourse()) {
  const app = await installApp(course);
  await app.launch();
  return app;
}

export function waitForManifestRequests({ requests }, requestCount) {
  return waitFor(() =>
    expect(requests.filter(({ path }) => path === "/manifest.json")).toHaveLength(requestCount),
  );
}

/** Waits for the first download's manifest request and for that of the check on launch. */
export async function launchAndFinishCheck() {
  const app = await launchApp();
  await waitForManifestRequests(app.server, 2);
  return app;
}
