import { Directory, File, Paths } from "expo-file-system";

import type { SkinFileStorage } from "../types/skinFiles.types";

const ROOT_DIRECTORY_NAME = "skins";

/** Uses the document directory, because the system may empty the cache while the app is offline. */
export function createSkinFileStorage(): SkinFileStorage {
  const getDirectory = (...path: string[]) =>
    new Directory(Paths.document, ROOT_DIRECTORY_NAME, ...path);
  const getFile = (path: string) => new File(Paths.document, ROOT_DIRECTORY_NAME, path);

  return {
    async downloadFile(url, path, { signal, onProgress }) {
      const file = getFile(path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      await File.downloadFileAsync(url, file, {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    },
    readBytes: async (path) => getFile(path).bytes(),
    getUrl: async (path) => Paths.join(Paths.document, ROOT_DIRECTORY_NAME, path),
    async listDirectories() {
      const root = getDirectory();
      return root.exists ? root.list().map(({ name }) => name) : [];
    },
    async deleteDirectory(name) {
      const directory = getDirectory(name);
      if (directory.exists) directory.delete();
    },
  };
}
