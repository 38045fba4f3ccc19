import * as indexedDb from "idb-keyval";
import memoize from "lodash/memoize";

import type { FileStore } from "@/src/services/appServices";

import { createFakeFileStore, type FakeDisk } from "./fakeFileStore";

type Bytes = Uint8Array<ArrayBuffer>;

const getObjectUrl = memoize((bytes: Bytes = new Uint8Array()) =>
  URL.createObjectURL(new Blob([bytes])),
);

/** A fake file store whose complete files survive a reload and play from object URLs. */
export function createBrowserFileStore(disk: FakeDisk): FileStore {
  const fileStore = createFakeFileStore(disk);
  return {
    ...fileStore,
    listFiles: async () => {
      disk.files = new Map(await indexedDb.entries<string, Bytes>());
      return fileStore.listFiles();
    },
    getFileUri: (fileName) => getObjectUrl(disk.files.get(fileName)),
    moveFile: async (fileName, targetFileName) => {
      await fileStore.moveFile(fileName, targetFileName);
      await indexedDb.set(targetFileName, disk.files.get(targetFileName));
    },
    deleteFile: async (fileName) => {
      await fileStore.deleteFile(fileName);
      await indexedDb.del(fileName);
    },
  };
}
