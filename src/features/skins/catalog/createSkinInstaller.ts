import type { Services } from "@/src/services/types/services.types";
import { createSerialQueue } from "@/src/utils/serialQueue";
import { createStore, type ReadableStore } from "@/src/utils/store";

import { downloadSkinFiles, getLocalDirectoryName } from "./downloadSkinFiles";
import { openDownloadedSkin } from "./openDownloadedSkin";
import { type CatalogSkin, decodeSkinCatalog, encodeSkinCatalog } from "./skinCatalogSchema";
import type { InstalledSkin } from "./skinLibrary.types";

/** Holds a catalog of the installed skins. Writing it is what commits a download. */
const STORAGE_KEY = "skins.installed.v1";

interface SkinInstaller {
  downloadedSkins: ReadableStore<InstalledSkin[]>;
  /** Resolves once the skins of earlier launches are open. Never rejects. */
  waitUntilLoaded: () => Promise<void>;
  /** Adds or replaces a skin. After a rejection, nothing has changed. */
  installSkin: (skin: CatalogSkin, onProgress: (progress: number) => void) => Promise<void>;
}

export function createSkinInstaller(
  services: Pick<Services, "keyValueStorage" | "mapDataUrl" | "skinFiles">,
): SkinInstaller {
  const { keyValueStorage, skinFiles } = services;
  const downloadedSkins = createStore<InstalledSkin[]>([]);
  const enqueueCommit = createSerialQueue();
  let records: CatalogSkin[] = [];

  /** Removes interrupted downloads, and old versions, which the map used until the app exited. */
  async function deleteUnusedDirectories() {
    const usedNames = records.map(getLocalDirectoryName);
    for (const name of await skinFiles.listDirectories()) {
      if (!usedNames.includes(name)) await skinFiles.deleteDirectory(name);
    }
  }

  async function loadInstalledSkins() {
    const json = await keyValueStorage.getItem(STORAGE_KEY);
    records = json === null ? [] : decodeSkinCatalog(json);
    // A skin whose files are gone is offered for download again.
    const skins = await Promise.all(
      records.map((record) => openDownloadedSkin(skinFiles, record).catch(() => null)),
    );
    downloadedSkins.setState(skins.filter((skin) => skin !== null));
    await deleteUnusedDirectories();
  }

  async function commitSkin(record: CatalogSkin, skin: InstalledSkin) {
    const isOtherSkin = ({ id }: { id: string }) => id !== skin.id;
    const nextRecords = [...records.filter(isOtherSkin), record];
    await keyValueStorage.setItem(STORAGE_KEY, encodeSkinCatalog(nextRecords));
    records = nextRecords;
    downloadedSkins.setState([...downloadedSkins.getState().filter(isOtherSkin), skin]);
  }

  // The bundled skins work without this storage, so its failure must not stop the app.
  const loading = loadInstalledSkins().catch(() => undefined);

  return {
    downloadedSkins,
    waitUntilLoaded: () => loading,
    async installSkin(record, onProgress) {
      await loading;
      try {
        await downloadSkinFiles(services, record, onProgress);
        const skin = await openDownloadedSkin(skinFiles, record);
        await enqueueCommit(() => commitSkin(record, skin));
      } catch (error) {
        // If this fails too, the next launch deletes the directory.
        await skinFiles.deleteDirectory(getLocalDirectoryName(record)).catch(() => undefined);
        throw error;
      }
    },
  };
}
