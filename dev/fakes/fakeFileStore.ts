import axios from "axios";
import sumBy from "lodash/sumBy";

import type { FileDownload, FileStore } from "@/src/services/appServices";

/** A test changes these while the app runs. */
export type FakeDisk = { files: Map<string, Uint8Array<ArrayBuffer>>; capacityBytes: number };

export function createFakeDisk(): FakeDisk {
  return { files: new Map(), capacityBytes: 2_000_000_000 };
}

/** Keeps files in `disk`. As on Android, a failed download leaves a partial file. */
export function createFakeFileStore(disk: FakeDisk): FileStore {
  function getFreeBytes(): number {
    return Math.max(
      0,
      disk.capacityBytes - sumBy([...disk.files.values()], (bytes) => bytes.length),
    );
  }

  function readFile(fileName: string): Uint8Array<ArrayBuffer> {
    const bytes = disk.files.get(fileName);
    if (!bytes) throw new Error(`fileName "${fileName}" does not exist`);
    return bytes;
  }

  async function downloadFile({
    url,
    fileName,
    signal,
    onProgress,
  }: FileDownload): Promise<number> {
    disk.files.set(fileName, new Uint8Array());
    const response = await axios.get<ArrayBuffer>(url, {
      responseType: "arraybuffer",
      signal,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    const bytes = new Uint8Array(response.data);
    const freeBytes = getFreeBytes();
    disk.files.set(fileName, bytes.subarray(0, freeBytes));
    if (bytes.length > freeBytes) throw new Error(`No space left for fileName "${fileName}"`);
    return bytes.length;
  }

  return {
    downloadFile,
    listFiles: async () =>
      [...disk.files].map(([fileName, bytes]) => ({ fileName, sizeBytes: bytes.length })),
    getFileUri: (fileName) => `file:///media/${fileName}`,
    readText: async (fileName) => new TextDecoder().decode(readFile(fileName)),
    moveFile: async (fileName, targetFileName) => {
      disk.files.set(targetFileName, readFile(fileName));
      disk.files.delete(fileName);
    },
    deleteFile: async (fileName) => {
      disk.files.delete(fileName);
    },
    getFreeBytes,
  };
}
