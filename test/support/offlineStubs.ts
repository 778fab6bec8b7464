import { MapDataError } from "@/src/api/mapDataError";
import type { MapDataHost, OfflinePacks } from "@/src/services/types/offline.types";
import { createStore } from "@/src/utils/store";

async function rejectAsUnreachable(): Promise<never> {
  throw new MapDataError("unreachable", "The test environment has no map data host");
}

/** The offline services of a test that downloads nothing. */
export function createOfflineStubs(): { mapDataHost: MapDataHost; offlinePacks: OfflinePacks } {
  return {
    mapDataHost: {
      isHostAvailable: createStore(true),
      checkHost: async () => undefined,
      getBuilds: rejectAsUnreachable,
      fetchHostedBuild: rejectAsUnreachable,
      fetchDisplayTile: rejectAsUnreachable,
      releasePinSets: async () => undefined,
    },
    offlinePacks: {
      downloadPack: rejectAsUnreachable,
      deletePacks: async () => undefined,
      clearAmbientCache: async () => undefined,
      listRegionIds: async () => [],
    },
  };
}
