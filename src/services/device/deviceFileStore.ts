import { Directory, File, Paths } from "expo-file-system";

import type { FileStore } from "@/src/services/appServices";

type Options = { excludeFromBackup(directoryUri: string): void };

export function createDeviceFileStore({ excludeFromBackup }: Options): FileStore {
  const directory = new Directory(Paths.document, "media");

  return {
    downloadFile: async ({ url, fileName, signal, onProgress }) => {
      directory.create({ idempotent: true });
      // Repeated for each file, because the process can end between these two calls.
      excludeFromBackup(directory.uri);
      const file = await File.downloadFileAsync(url, new File(directory, fileName), {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return file.size;
    },

    listFiles: async () => {
      if (!directory.exists) return [];
      const files = directory.list().filter((entry) => entry instanceof File);
      return files.map((file) => ({ fileName: file.name, sizeBytes: file.size }));
    },

    getFileUri: (fileName) => Paths.join(directory, fileName),

    readText: (fileName) => new File(directory, fileName).text(),

    moveFile: (fileName, targetFileName) =>
      new File(directory, fileName).move(new File(directory, targetFileName), { overwrite: true }),

    deleteFile: async (fileName) => {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },

    // iOS returns null when it cannot tell. The download is then attempted.
    getFreeBytes: () => Paths.availableDiskSpace ?? Infinity,
  };
}
