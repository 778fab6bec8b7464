import type { SkinFileStorage } from "@/src/services/types/skinFiles.types";

/** Downloads with `fetch` and keeps the files in `files`, by path. */
export function createMemorySkinFileStorage(
  files = new Map<string, Uint8Array>(),
): SkinFileStorage {
  const getDirectoryName = (path: string) => path.split("/")[0];

  return {
    async downloadFile(url, path, { signal, onProgress }) {
      const response = await fetch(url, { signal });
      if (!response.ok) throw new Error(`GET ${url} failed with status ${response.status}.`);
      const bytes = new Uint8Array(await response.arrayBuffer());
      files.set(path, bytes);
      onProgress(bytes.length);
    },
    async readBytes(path) {
      const bytes = files.get(path);
      if (!bytes) throw new Error(`No file is stored at "${path}".`);
      return bytes;
    },
    getUrl: async (path) => `file:///skins/${path}`,
    listDirectories: async () => [...new Set([...files.keys()].map(getDirectoryName))],
    async deleteDirectory(name) {
      for (const path of files.keys()) if (getDirectoryName(path) === name) files.delete(path);
    },
  };
}
