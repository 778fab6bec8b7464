import type {
  OfflineManager,
  OfflinePack,
  OfflinePackStatus,
} from "@maplibre/maplibre-react-native";

import { MAP_DATA_ALIAS_URL, MAX_DISPLAY_ZOOM } from "@/src/api/formats/packStyle";
import { PACK_STYLE_PATH } from "@/src/api/formats/paths";
import { rejectOnAbort } from "@/src/utils/abort";

import type { OfflinePacks, PackDownload } from "../types/offline.types";

const POLL_INTERVAL_MS = 1_000;

/** `invalidatePack` is left out: it downloads nothing, and makes a pack unusable offline. */
export type PackManager = Pick<
  typeof OfflineManager,
  "addListener" | "clearAmbientCache" | "createPack" | "deletePack" | "getPacks" | "removeListener"
>;

/** Adapts MapLibre's `OfflineManager`. */
export function createOfflinePacks(manager: PackManager): OfflinePacks {
  async function findPacks(regionId: string): Promise<OfflinePack[]> {
    return (await manager.getPacks()).filter((pack) => pack.metadata.regionId === regionId);
  }

  /** Listeners are added only here, because adding one resumes the pack on Android. */
  async function startPack(
    { regionId, bounds, onError }: PackDownload,
    handleStatus: (status: OfflinePackStatus) => void,
  ): Promise<OfflinePack> {
    const handleProgress = (_pack: OfflinePack, status: OfflinePackStatus) => handleStatus(status);
    const boundsKey = bounds.join();
    const pack = (await findPacks(regionId)).find(
      ({ metadata }) => metadata.boundsKey === boundsKey,
    );
    if (pack) {
      await manager.addListener(pack.id, handleProgress, onError);
      await pack.resume();
      return pack;
    }
    const options = {
      mapStyle: `${MAP_DATA_ALIAS_URL}/${PACK_STYLE_PATH}`,
      bounds,
      minZoom: 0,
      maxZoom: MAX_DISPLAY_ZOOM,
      metadata: { regionId, boundsKey },
    };
    return manager.createPack(options, handleProgress, onError);
  }

  return {
    async downloadPack(download) {
      let resolveCompletion: (status: OfflinePackStatus) => void;
      const completion = new Promise<OfflinePackStatus>((resolve) => (resolveCompletion = resolve));
      let isFinished = false;

      function handleStatus(status: OfflinePackStatus) {
        if (isFinished) return;
        download.onStatus(status);
        if (status.state === "complete") resolveCompletion(status);
      }

      const pack = await startPack(download, handleStatus);
      // Events are throttled, and a pack of stored tiles completes before its listener is added.
      const pollStatus = () => pack.status().then(handleStatus).catch(download.onError);
      const pollTimer = setInterval(pollStatus, POLL_INTERVAL_MS);
      void pollStatus();
      try {
        return await rejectOnAbort(completion, download.signal);
      } finally {
        isFinished = true;
        clearInterval(pollTimer);
        manager.removeListener(pack.id);
        await pack.pause();
      }
    },

    async deletePacks(regionId) {
      for (const pack of await findPacks(regionId)) await manager.deletePack(pack.id);
      // A deleted pack's tiles move to the ambient cache, where a new pack would find them again.
      await manager.clearAmbientCache();
    },

    clearAmbientCache: () => manager.clearAmbientCache(),

    listRegionIds: async () =>
      (await manager.getPacks()).map((pack) => `${pack.metadata.regionId}`),
  };
}
