import pLimit from "p-limit";

import { verifyFile } from "@/src/api/formats/fileDigest";
import { MapDataError } from "@/src/api/mapDataError";
import type { Services } from "@/src/services/types/services.types";

import {
  type CatalogFile,
  type CatalogSkin,
  getCatalogDirectoryPath,
  getTotalBytes,
} from "./skinCatalogSchema";

const CONCURRENT_FILE_COUNT = 4;
export const STALL_TIMEOUT_MS = 30_000;

/** Each version has its own directory, so an update never touches the files in use. */
export function getLocalDirectoryName({ id, styleVersion }: CatalogSkin): string {
  return `${id}.${styleVersion}`;
}

export function getCatalogFileUrl(mapDataUrl: string, skin: CatalogSkin, path: string): string {
  return `${mapDataUrl}/${getCatalogDirectoryPath(skin)}/${encodeURI(path)}`;
}

/**
 * Downloads every file of `skin` and verifies what was written. It rejects with the first error,
 * once no download is running. `onProgress` receives a fraction from 0 to 1.
 */
export async function downloadSkinFiles(
  { mapDataUrl, skinFiles }: Pick<Services, "mapDataUrl" | "skinFiles">,
  skin: CatalogSkin,
  onProgress: (progress: number) => void,
): Promise<void> {
  const abortController = new AbortController();
  const totalBytes = getTotalBytes(skin.files);
  let receivedBytes = 0;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let firstError: unknown;

  function abortDownloads(error: unknown) {
    firstError ??= error;
    abortController.abort();
  }

  function restartStallTimer() {
    clearTimeout(stallTimer);
    const message = `Skin "${skin.id}" received no data for ${STALL_TIMEOUT_MS} ms`;
    stallTimer = setTimeout(
      () => abortDownloads(new MapDataError("unreachable", message)),
      STALL_TIMEOUT_MS,
    );
  }

  async function downloadFile({ path, bytes, crc32 }: CatalogFile) {
    if (abortController.signal.aborted) return;
    const localPath = `${getLocalDirectoryName(skin)}/${path}`;
    let previousByteCount = 0;

    await skinFiles.downloadFile(getCatalogFileUrl(mapDataUrl, skin, path), localPath, {
      signal: abortController.signal,
      onProgress(byteCount) {
        if (byteCount > bytes) {
          return abortDownloads(new MapDataError("corrupt", `${path} exceeds ${bytes} bytes`));
        }
        receivedBytes += byteCount - previousByteCount;
        previousByteCount = byteCount;
        restartStallTimer();
        onProgress(receivedBytes / totalBytes);
      },
    });
    await verifyFile({ path, size: bytes, checksum: crc32 }, await skinFiles.readBytes(localPath));
  }

  restartStallTimer();
  await pLimit(CONCURRENT_FILE_COUNT).map(skin.files, (file) =>
    downloadFile(file).catch(abortDownloads),
  );
  clearTimeout(stallTimer);
  if (abortController.signal.aborted) throw firstError;
}
