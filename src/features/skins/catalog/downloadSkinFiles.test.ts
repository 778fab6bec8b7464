import { createCatalogSkin } from "@/test/support/createCatalogSkin";

import { downloadSkinFiles, STALL_TIMEOUT_MS } from "./downloadSkinFiles";

const { skin } = createCatalogSkin();

/** Starts a download whose files never finish, and resolves with its error. */
function startStalledDownload(handleStart = () => undefined) {
  const downloadFile = (_url, _path, { signal, onProgress }) =>
    new Promise((_resolve, reject) => {
      signal.addEventListener("abort", () => reject(new Error("Aborted")));
      handleStart(onProgress);
    });
  const services = { mapDataUrl: "https://map-data.example", skinFiles: { downloadFile } };
  return downloadSkinFiles(services, skin, () => undefined).catch((error) => error);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("downloadSkinFiles", () => {
  it("fails as unreachable when no data arrives within the timeout", async () => {
    const download = startStalledDownload();
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
    expect(await download).toMatchObject({ code: "unreachable" });
  });

  it("fails as corrupt as soon as a file exceeds its size in the catalog", async () => {
    const download = startStalledDownload((onProgress) => onProgress(1_000_000));
    expect(await download).toMatchObject({ code: "corrupt" });
  });
});
