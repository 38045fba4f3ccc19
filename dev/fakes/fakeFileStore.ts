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

  /** Writes as many of `bytes` as fit, and returns that count. */
  function writeFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): number {
    const writtenBytes = bytes.subarray(0, readFile(fileName).length + getFreeBytes());
    disk.files.set(fileName, writtenBytes);
    return writtenBytes.length;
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
      onDownloadProgress: ({ loaded }) => {
        // axios throttles this callback, so it can follow the file's deletion or completion.
        const partialBytes = disk.files.get(fileName);
        if (!partialBytes || partialBytes.length >= loaded) return;
        onProgress(writeFile(fileName, new Uint8Array(loaded)));
      },
    });
    const bytes = new Uint8Array(response.data);
    if (writeFile(fileName, bytes) < bytes.length) {
      throw new Error(`No space left for fileName "${fileName}"`);
    }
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
