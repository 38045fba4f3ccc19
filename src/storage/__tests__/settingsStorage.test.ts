import { device, fakeAsyncStorage, readStoredJson, storeJson } from "@/dev/testing/fakeDevice";
import { loadSettings, writeSettings } from "@/src/storage/settingsStorage";

test("the first launch has Wi-Fi only and statistics on, and a version 4 installId", async () => {
  expect(await loadSettings()).toEqual({
    wifiOnly: true,
    analyticsOn: true,
    lastVolumeId: null,
    lastPageId: null,
    language: "system",
    installId: expect.stringMatching(/^\w{8}-\w{4}-4\w{3}-\w{4}-\w{12}$/),
  });
});

test("the first launch stores schemaVersion", async () => {
  await loadSettings();

  expect(readStoredJson("schemaVersion")).toBe(1);
});

test("one failed read does not reset valid settings", async () => {
  const expectedSettings = await writeSettings({ wifiOnly: false, language: "de" });
  jest.spyOn(fakeAsyncStorage, "getItem").mockRejectedValueOnce(new Error("Failed to read"));

  expect(await loadSettings()).toEqual(expectedSettings);
  expect(readStoredJson("settings")).toEqual(expectedSettings);
});

test("the installId is the same at the next launch", async () => {
  const { installId } = await loadSettings();

  expect(await loadSettings()).toMatchObject({ installId });
});

test("an invalid field does not reset the others", async () => {
  storeJson("settings", { wifiOnly: false, language: 7 });

  expect(await loadSettings()).toMatchObject({ wifiOnly: false, language: "system" });
});

test("unparsable settings do not switch statistics on", async () => {
  device.storage.set("settings", "{corrupt");

  expect(await loadSettings()).toMatchObject({ analyticsOn: false });
});

test("a full disk does not prevent loading", async () => {
  device.failingWritePattern = /./;

  expect(await loadSettings()).toMatchObject({ wifiOnly: true });
});

test("two concurrent changes are both stored", async () => {
  await Promise.all([writeSettings({ wifiOnly: false }), writeSettings({ language: "de" })]);

  expect(await loadSettings()).toMatchObject({ wifiOnly: false, language: "de" });
});
