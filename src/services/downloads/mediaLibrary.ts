import sum from "lodash/sum";

import type { ContentApi } from "@/src/data/contentApi";
import type { FileDownload, FileStore } from "@/src/services/appServices";

export type TransferOptions = Pick<FileDownload, "signal" | "onProgress">;

/** The media directory, addressed by the catalog's media URLs. */
export type MediaLibrary = {
  /** Reads the directory, the only record of what is downloaded. Precedes the first transfer. */
  loadFiles(): Promise<void>;
  setExpectedSizes(mediaSizes: Map<string, number>): void;
  getExpectedSize(url: string): number;
  hasFile(url: string): boolean;
  /** Returns the local file's URI if it is complete, and the server's URL otherwise. */
  resolveUri(url: string): string;
  readText(url: string): Promise<string>;
  getUsedBytes(): number;
  downloadFile(url: string, options: TransferOptions): Promise<void>;
  /** Also deletes the staging files that a killed process left. */
  deleteFilesExcept(urls: string[]): Promise<void>;
};

function getFileName(url: string): string {
  return url.slice(url.lastIndexOf("/") + 1);
}

export function createMediaLibrary(fileStore: FileStore, contentApi: ContentApi): MediaLibrary {
  const sizesByFileName = new Map<string, number>();
  let expectedSizes = new Map<string, number>();
  let transferCount = 0;

  function hasFile(url: string): boolean {
    const sizeBytes = sizesByFileName.get(getFileName(url));
    return sizeBytes !== undefined && sizeBytes === expectedSizes.get(url);
  }

  // Android writes directly to the destination, so only a verified file gets its final name.
  async function downloadFile(url: string, options: TransferOptions): Promise<void> {
    const fileName = getFileName(url);
    transferCount += 1;
    const stagingFileName = `${fileName}.${transferCount}.part`;
    try {
      const sizeBytes = await fileStore.downloadFile({
        ...options,
        url: contentApi.getAbsoluteUrl(url),
        fileName: stagingFileName,
      });
      const expectedSize = expectedSizes.get(url);
      if (sizeBytes !== expectedSize) {
        throw new Error(`${url} has ${sizeBytes} bytes, but mediaSizes lists ${expectedSize}`);
      }
      await fileStore.moveFile(stagingFileName, fileName);
      sizesByFileName.set(fileName, sizeBytes);
    } finally {
      await fileStore.deleteFile(stagingFileName);
    }
  }

  async function deleteFilesExcept(urls: string[]): Promise<void> {
    const requiredFileNames = new Set(urls.map(getFileName));
    for (const fileName of [...sizesByFileName.keys()]) {
      if (requiredFileNames.has(fileName)) continue;
      await fileStore.deleteFile(fileName);
      sizesByFileName.delete(fileName);
    }
  }

  return {
    loadFiles: async () => {
      const files = await fileStore.listFiles();
      files.forEach(({ fileName, sizeBytes }) => sizesByFileName.set(fileName, sizeBytes));
    },
    setExpectedSizes: (mediaSizes) => {
      expectedSizes = mediaSizes;
    },
    getExpectedSize: (url) => expectedSizes.get(url) ?? 0,
    hasFile,
    resolveUri: (url) =>
      hasFile(url) ? fileStore.getFileUri(getFileName(url)) : contentApi.getAbsoluteUrl(url),
    readText: (url) =>
      hasFile(url) ? fileStore.readText(getFileName(url)) : contentApi.fetchText(url),
    getUsedBytes: () => sum([...sizesByFileName.values()]),
    downloadFile,
    deleteFilesExcept,
  };
}
