import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";

import licenses from "@/assets/licenses.json";
import { advanceClock, startFakeClock } from "@/dev/testing/fakeClock";
import { device, readStoredJson, storeJson } from "@/dev/testing/fakeDevice";
import { pressControls } from "@/dev/testing/practiceActions";
import { buildFavourite } from "@/dev/testing/practiceRecords";
import { trackUpdates } from "@/dev/testing/renderTracker";
import { downloadVolume, openSettings } from "@/dev/testing/settingsActions";
import { launchApp } from "@/dev/testing/testApp";
import { startTestRuntime } from "@/dev/testing/testRuntime";
import { findControl, listTabLabels, pressControl } from "@/dev/testing/userActions";
import { DownloadRow } from "@/src/components/downloads/DownloadRow";
import { AboutScreen } from "@/src/components/settings/AboutScreen";
import { LicensesScreen } from "@/src/components/settings/LicensesScreen";

async function launchToSettings() {
  const app = await launchApp();
  await openSettings();
  return app;
}

async function launchWithStalledDownload() {
  const app = await launchToSettings();
  const downloadFile = jest.spyOn(app.services.fileStore, "downloadFile");
  app.server.setFault({ type: "stall", pathPattern: /media/ });
  await pressControl("Download A1.2");
  await screen.findByText("4 kB of 8 kB");
  return { ...app, downloadFile };
}

describe("a volume's download", () => {
  test("shows its size before and after", async () => {
    await launchToSettings();
    await screen.findByText("88 kB");

    await downloadVolume("A1.1");

    expect(screen.getByText("Downloaded · 88 kB")).toBeOnTheScreen();
  });

  test("is removed from the disk by Delete", async () => {
    const { disk } = await launchToSettings();
    await downloadVolume("A1.2");

    await pressControls(["Delete download of A1.2", "Delete"]);

    await findControl("Download A1.2");
    expect(disk.files.size).toBe(0);
  });

  test("shows its progress until it is cancelled", async () => {
    const { disk } = await launchWithStalledDownload();
    expect(screen.getByRole("progressbar", { name: "A1.2" })).toHaveAccessibilityValue({ now: 50 });

    await pressControl("Cancel download of A1.2");

    await findControl("Download A1.2");
    expect(screen.queryByRole("progressbar")).toBeNull();
    await waitFor(() => expect(disk.files.size).toBe(0));
  });

  test("re-renders only its own row as bytes arrive", async () => {
    const { downloadFile } = await launchWithStalledDownload();
    const countUpdated = trackUpdates();

    downloadFile.mock.lastCall[0].onProgress(2_000);
    await screen.findByText("5 kB of 8 kB");

    const row = screen.UNSAFE_getAllByType(DownloadRow)[1];
    expect(countUpdated(row)).toBeGreaterThan(0);
    expect(countUpdated(screen.root)).toBe(countUpdated(row));
  });

  test("waits for Wi-Fi until mobile data is allowed", async () => {
    const { disk, setConnection } = await launchToSettings();
    setConnection("metered");
    await pressControl("Download A1.2");
    await screen.findByText("Waiting for Wi-Fi");
    expect(disk.files.size).toBe(0);

    await pressControl("Allow mobile data");

    await screen.findByText("Downloaded · 8 kB");
    expect(await findControl("Download on Wi-Fi only", "switch")).not.toBeChecked();
  });

  test("states the missing space, and completes once that much is free", async () => {
    const { disk } = await launchToSettings();
    disk.capacityBytes = 7_900_000;
    await pressControl("Download A1.2");
    await screen.findByText("Not enough space (need 3 MB)");

    disk.capacityBytes += 3_000_000;
    await pressControl("Retry download of A1.2");

    expect(await screen.findByText("Downloaded · 8 kB")).toBeOnTheScreen();
  });

  test("offers Retry after the third failed retry", async () => {
    const { services } = await launchToSettings();
    const downloadButton = await findControl("Download A1.2");
    const downloadFile = jest.spyOn(services.fileStore, "downloadFile");
    downloadFile.mockRejectedValue(new Error("Connection reset"));
    startFakeClock();
    fireEvent.press(downloadButton);
    await advanceClock(7_000);
    jest.useRealTimers();
    await screen.findByText("The download didn’t finish");
    expect(screen.queryByRole("progressbar")).toBeNull();

    downloadFile.mockRestore();
    await pressControl("Retry download of A1.2");

    expect(await screen.findByText("Downloaded · 8 kB")).toBeOnTheScreen();
  });
});

test("Delete downloaded media removes every file and keeps the favourites", async () => {
  storeJson("favourites", [buildFavourite("alarm")]);
  const { disk } = await launchToSettings();
  await downloadVolume("A1.2");
  await downloadVolume("A2.1");

  await pressControls(["Delete downloaded media, 16 kB", "Delete"]);

  expect(await screen.findByLabelText("Delete downloaded media, None")).toBeDisabled();
  expect(disk.files.size).toBe(0);
  expect(readStoredJson("favourites")).toHaveLength(1);
});

test.each([
  [
    "a failed check",
    1,
    { type: "captivePortal" },
    "Content version 1, Couldn’t check. Tap to try again.",
  ],
  ["no change", 1, null, "Content version 1, Your books are up to date"],
  ["an update", 2, null, "Content version 2, New content has arrived"],
])("the content version button reports %s", async (_, version, fault, expectedLabel) => {
  const { server, publishVersion } = await launchToSettings();
  server.setFault(fault);
  publishVersion(version);

  await pressControl("Content version 1, Tap to check for new content");

  expect(await findControl(expectedLabel)).toBeOnTheScreen();
});

describe("About", () => {
  test.each([
    [
      "states what stays on the device",
      [/None is saved or sent/, /on this device only/, /our own server only/],
    ],
    [
      "credits the texts, voice, pictures and font",
      [/model-written/, /SVOX Pico/, /Noto Emoji/, /^Nunito/],
    ],
  ])("%s", async (_, expectedTexts) => {
    const { wrapper } = await startTestRuntime();

    render(<AboutScreen />, { wrapper });

    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("shows a package's license text on a tap", async () => {
    const { wrapper } = await startTestRuntime();
    const [{ name, license, text }] = licenses;
    render(<LicensesScreen />, { wrapper });

    await pressControl(`${name}, ${license}`);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe("the language", () => {
  const GERMAN_TAB_LABELS = ["Scannen", "Buch", "Üben", "Fortschritt"];

  test("changes at once and survives a relaunch", async () => {
    const app = await launchToSettings();

    await pressControl("Language, Same as device");
    await pressControl("Deutsch", "radio");
    await screen.findByRole("heading", { name: "Einstellungen" });
    await app.relaunch();

    expect(listTabLabels()).toEqual(GERMAN_TAB_LABELS);
  });

  test("is German on a German device", async () => {
    device.languageCodes = ["de"];

    await launchApp();

    expect(listTabLabels()).toEqual(GERMAN_TAB_LABELS);
  });
});
