import { createAdjustableClock } from "@/dev/fakes/createAdjustableClock";
import { openNodeConnection } from "@/dev/node/openNodeConnection";
import { createSimulatedPackManager } from "@/dev/offline/createSimulatedPackManager";
import { createSimulatedStorage } from "@/dev/offline/createSimulatedStorage";
import { createPackDatabase } from "@/dev/offline/packDatabase";
import { createMapDataSource } from "@/src/api/createMapDataSource";
import { MAP_DATA_ALIAS_URL } from "@/src/api/formats/packStyle";
import { createDatabase } from "@/src/database/createDatabase";
import { createOfflineController } from "@/src/features/offline/controller/createOfflineController";
import { getRegionState } from "@/src/features/offline/utils/regionRules";
import { createOfflinePacks } from "@/src/services/native/createOfflinePacks";
import { createStore } from "@/src/utils/store";

import { createMemoryStorage } from "./createMemoryStorage";

const TIMINGS = {
  retryDelaysMs: [1],
  packStallTimeoutMs: 30_000,
  packErrorTimeoutMs: 30_000,
  progressIntervalMs: 0,
};

/** Once `isAlive` returns false, each method of `target` has no effect and never settles. */
function guardMethods(target, isAlive) {
  return new Proxy(target, {
    get:
      (_target, name) =>
      (...parameters) =>
        isAlive() ? target[name](...parameters) : new Promise(() => undefined),
  });
}

/** A phone whose storage outlives its app: the real offline engine on the pack manager's double. */
export async function createOfflineDevice(mapDataUrl, platform = "android") {
  const device = {
    clock: createAdjustableClock(),
    storage: createSimulatedStorage(),
    connection: await openNodeConnection(),
    resources: new Map(),
    packStorage: createMemoryStorage(),
    launchApp,
  };

  function launchApp({ isOnline = true, timings = {}, downloadTimeoutMs } = {}) {
    let isAlive = true;
    const guardWithProcess = (target) => guardMethods(target, () => isAlive);
    const { executeScript, executeStatement, queryRows } = guardWithProcess(device.connection);
    const database = createDatabase(async () => ({ executeScript, executeStatement, queryRows }));
    const deviceStatus = { isOnline: createStore(isOnline), isForeground: createStore(true) };
    const { clock } = device;
    const mapData = createMapDataSource({
      mapDataUrl,
      database,
      deviceStatus,
      clock,
      downloadTimeoutMs,
    });
    const packManager = createSimulatedPackManager({
      database: createPackDatabase(
        guardWithProcess(device.resources),
        guardWithProcess(device.packStorage),
      ),
      fetchResource: (url, signal) =>
        fetch(url.replace(MAP_DATA_ALIAS_URL, mapDataUrl), { signal }),
      platform,
      retryDelayMs: 2,
    });
    const offlinePacks = createOfflinePacks(packManager);
    const controller = createOfflineController(
      {
        clock,
        database,
        deviceStatus,
        deviceStorage: device.storage,
        mapDataHost: mapData,
        offlinePacks,
      },
      { timings: { ...TIMINGS, ...timings } },
    );
    const getRegion = (id) => controller.regions.getState().find((region) => region.id === id);

    return {
      ...deviceStatus,
      controller,
      database,
      mapData,
      offlinePacks,
      packManager,
      getRegion,
      getState: (id) =>
        getRegionState(getRegion(id), controller.activity.getState(), clock.getTime()),
      addRegion: (bounds, name = "Region") =>
        controller.addRegion({ name, bounds, estimatedSize: 0 }),

      /** Resolves when no download is running. */
      async waitUntilIdle() {
        await controller.loadRegions();
        while (controller.activity.getState().activeRegionId !== null) {
          await new Promise((resolve) => setTimeout(resolve, 1));
        }
      },

      /** Ends the process: nothing more is written, and an open transaction is rolled back. */
      killProcess() {
        if (!isAlive) return;
        isAlive = false;
        device.connection.executeScript("ROLLBACK").catch(() => undefined);
        deviceStatus.isForeground.setState(false);
      },
    };
  }

  return device;
}
