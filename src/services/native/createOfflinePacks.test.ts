import { createSimulatedPackManager } from "@/dev/offline/createSimulatedPackManager";
import { createPackDatabase } from "@/dev/offline/packDatabase";
import { PACK_STYLE } from "@/src/api/formats/packStyle";
import { createMemoryStorage } from "@/test/support/createMemoryStorage";

import { createOfflinePacks } from "./createOfflinePacks";

const BOUNDS = [7.42, 43.735, 7.421, 43.736];
/** One tile at each zoom from 0 to 14. */
const TILE_COUNT = 15;
const TILE_BODY = "tile";

describe.each(["android", "ios"])("on %s", (platform) => {
  let database, requestedUrls, getTileStatus;

  function launchApp() {
    const manager = createSimulatedPackManager({
      database,
      platform,
      retryDelayMs: 1,
      async fetchResource(url) {
        requestedUrls.push(url);
        if (url.endsWith(".pbf")) return new Response(TILE_BODY, { status: getTileStatus(url) });
        return new Response(JSON.stringify(PACK_STYLE));
      },
    });
    return { manager, packs: createOfflinePacks(manager) };
  }

  function downloadPack(packs, overrides = {}) {
    const { signal } = new AbortController();
    return packs.downloadPack({
      regionId: "a",
      bounds: BOUNDS,
      signal,
      onStatus() {},
      onError() {},
      ...overrides,
    });
  }

  /** Leaves a pack that lacks its last tile. */
  async function interruptDownload(packs) {
    const abortController = new AbortController();
    getTileStatus = (url) => (url.includes("/14/") ? 500 : 200);
    let errorCount = 0;
    const onError = () => ++errorCount === 3 && abortController.abort();
    await expect(downloadPack(packs, { signal: abortController.signal, onError })).rejects.toThrow(
      "aborted",
    );
    getTileStatus = () => 200;
    requestedUrls = [];
  }

  async function getPackStates(manager) {
    return Promise.all((await manager.getPacks()).map(async (pack) => (await pack.status()).state));
  }

  beforeEach(() => {
    database = createPackDatabase(new Map(), createMemoryStorage());
    requestedUrls = [];
    getTileStatus = () => 200;
  });

  test("downloadPack stores zooms 0 to 14", async () => {
    expect(await downloadPack(launchApp().packs)).toMatchObject({
      completedTileSize: TILE_COUNT * TILE_BODY.length,
    });
  });

  test("an abort pauses a pack that would retry for ever", async () => {
    const { manager, packs } = launchApp();
    await interruptDownload(packs);

    expect(await getPackStates(manager)).toEqual(["inactive"]);
  });

  test("after a restart, downloadPack resumes the pack and requests only what it lacks", async () => {
    await interruptDownload(launchApp().packs);
    const { manager, packs } = launchApp();
    await downloadPack(packs);

    expect(await getPackStates(manager)).toEqual(["complete"]);
    expect(requestedUrls).toEqual([expect.stringContaining("/14/")]);
  });

  test("listRegionIds does not resume a pack", async () => {
    await interruptDownload(launchApp().packs);
    const { manager, packs } = launchApp();

    expect(await packs.listRegionIds()).toEqual(["a"]);
    expect(await getPackStates(manager)).toEqual(["inactive"]);
  });

  test("downloadPack resolves for a pack that is already complete", async () => {
    await downloadPack(launchApp().packs);

    expect(await downloadPack(launchApp().packs)).toMatchObject({ state: "complete" });
  });

  test("downloadPack resolves when no progress event arrives", async () => {
    const { manager, packs } = launchApp();
    const { createPack } = manager;
    manager.createPack = (options, _onProgress, onError) => createPack(options, () => {}, onError);

    expect(await downloadPack(packs)).toMatchObject({ state: "complete" });
  });

  test("after deletePacks, a new pack requests its tiles again", async () => {
    const { packs } = launchApp();
    await downloadPack(packs);
    await packs.deletePacks("a");
    requestedUrls = [];
    await downloadPack(packs);

    expect(requestedUrls.filter((url) => url.endsWith(".pbf"))).toHaveLength(TILE_COUNT);
  });
});
