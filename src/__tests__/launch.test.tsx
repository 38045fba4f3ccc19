import { screen } from "@testing-library/react-native";
import { setAudioModeAsync } from "expo-audio";

import { device, readStoredJson } from "@/dev/testing/fakeDevice";
import { installApp, launchApp } from "@/dev/testing/testApp";
import { pressControl } from "@/dev/testing/userActions";

const OFFLINE_TITLE = "Content needs an internet connection once";

async function mountWithoutServer() {
  const app = await installApp();
  await app.server.stop();
  app.mount();
  await screen.findByText(OFFLINE_TITLE);
  return app;
}

test("the first launch shows how much of the catalog has arrived", async () => {
  const app = await installApp();
  app.server.setFault({ type: "stall", pathPattern: /a2-2/ });

  app.mount();

  expect(await screen.findByRole("progressbar", { value: { now: 80 } })).toBeOnTheScreen();
});

test("an offline first launch does not mark the catalog as loaded", async () => {
  await mountWithoutServer();

  expect(readStoredJson("manifest")).toBeNull();
});

test("Retry leads to Scan once the server is reachable", async () => {
  const app = await mountWithoutServer();
  await app.server.restart();

  await pressControl("Retry");

  expect(await screen.findByText("Point at a page of your book")).toBeOnTheScreen();
});

test("a first launch on a full disk asks for space, not for the internet", async () => {
  const app = await installApp();
  device.failingWritePattern = /./;

  app.mount();

  expect(await screen.findByText("Your books couldn’t be saved")).toBeOnTheScreen();
});

test("sound plays with the silent switch on", async () => {
  await launchApp();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: "doNotMix",
  });
});

describe("the error boundary", () => {
  let logError;
  beforeEach(() => {
    // React logs every error that a boundary catches.
    logError = jest.spyOn(console, "error").mockImplementation(() => {});
  });
  afterEach(() => logError.mockRestore());

  test("leads back to Scan after a render error", async () => {
    const app = await installApp();
    const { Preview } = app.services.camera;
    app.services.camera.Preview = () => {
      throw new Error("Preview cannot render");
    };
    app.mount();
    await screen.findByText("Oops, that went wrong");
    app.services.camera.Preview = Preview;

    await pressControl("Back to the start");

    expect(await screen.findByText("Point at a page of your book")).toBeOnTheScreen();
  });

  test("repeats a launch that failed to read the device", async () => {
    const app = await installApp();
    jest.spyOn(app.services.fileStore, "listFiles").mockRejectedValueOnce(new Error("I/O error"));
    app.mount();

    await pressControl("Back to the start");

    expect(await screen.findByText("Point at a page of your book")).toBeOnTheScreen();
  });
});
