import { Directory, Paths } from "expo-file-system";

import { createDeviceFileStore } from "@/src/services/device/deviceFileStore";

// The Jest mock of expo-file-system sends no request. It stores "mock:" and the URL, 33 bytes.
const DOWNLOAD = {
  url: "https://books.invalid/a.webp",
  fileName: "a.part",
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

const mediaDirectory = new Directory(Paths.document, "media");
const excludeFromBackup = jest.fn();
const fileStore = createDeviceFileStore({ excludeFromBackup });

afterEach(() => {
  if (mediaDirectory.exists) mediaDirectory.delete();
});

test("lists no file before the media directory exists", async () => {
  expect(await fileStore.listFiles()).toEqual([]);
});

test("excludes a new media directory from backups before it contains a file", async () => {
  excludeFromBackup.mockImplementationOnce((uri) => new Directory(uri).list());

  await fileStore.downloadFile(DOWNLOAD);

  expect(excludeFromBackup).toHaveBeenCalledWith(mediaDirectory.uri);
  expect(excludeFromBackup).toHaveReturnedWith([]);
});

test("excludes an existing media directory from backups", async () => {
  mediaDirectory.create();

  await fileStore.downloadFile(DOWNLOAD);

  expect(excludeFromBackup).toHaveBeenCalledWith(mediaDirectory.uri);
});

test("reports the progress and the size of a download in bytes", async () => {
  expect(await fileStore.downloadFile(DOWNLOAD)).toBe(33);
  expect(DOWNLOAD.onProgress).toHaveBeenLastCalledWith(33);
});

test("moveFile replaces an existing target", async () => {
  await fileStore.downloadFile({ ...DOWNLOAD, url: "https://books.invalid/", fileName: "a.webp" });
  await fileStore.downloadFile(DOWNLOAD);

  await fileStore.moveFile("a.part", "a.webp");

  expect(await fileStore.listFiles()).toEqual([{ fileName: "a.webp", sizeBytes: 33 }]);
});

test("deleteFile is idempotent", async () => {
  await fileStore.downloadFile(DOWNLOAD);

  await fileStore.deleteFile("a.part");
  await fileStore.deleteFile("a.part");

  expect(await fileStore.listFiles()).toEqual([]);
});
