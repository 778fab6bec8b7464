import { getCatalogFileUrl } from "./downloadSkinFiles";
import { type CatalogSkin, getTotalBytes } from "./skinCatalogSchema";
import type { AssetState, InstalledSkin, SkinEntry } from "./skinLibrary.types";

export type DownloadState = { status: "downloading"; progress: number } | { status: "failed" };

interface SkinSources {
  bundledSkins: readonly InstalledSkin[];
  downloadedSkins: readonly InstalledSkin[];
  catalogSkins: readonly CatalogSkin[];
  /** By skin id. */
  downloads: ReadonlyMap<string, DownloadState>;
  mapDataUrl: string;
}

function createInstalledEntry(skin: InstalledSkin, assetState: AssetState): SkinEntry {
  const { controls, loadThumbnail } = skin.looks[0];
  const { id, name } = skin;
  return {
    id,
    name,
    assetState,
    installedSkin: skin,
    controls,
    loadThumbnail,
    downloadBytes: 0,
    progress: 0,
  };
}

function createCatalogEntry(skin: CatalogSkin, mapDataUrl: string): SkinEntry {
  const { controls, thumbnailPath } = skin.looks[0];
  return {
    id: skin.id,
    name: skin.name,
    assetState: "notDownloaded",
    installedSkin: null,
    controls,
    loadThumbnail: () => getCatalogFileUrl(mapDataUrl, skin, thumbnailPath),
    downloadBytes: getTotalBytes(skin.files),
    progress: 0,
  };
}

function applyDownloadState(entry: SkinEntry, download: DownloadState | undefined): SkinEntry {
  if (download?.status === "downloading") {
    return { ...entry, assetState: "downloading", progress: download.progress };
  }
  // After a failed update the previous version is still ready.
  return download && !entry.installedSkin ? { ...entry, assetState: "failed" } : entry;
}

/** Returns the bundled skins in their own order, then the others by name. */
export function createSkinEntries(sources: SkinSources): SkinEntry[] {
  const { bundledSkins, downloadedSkins, catalogSkins, downloads, mapDataUrl } = sources;
  const entriesById = new Map([
    ...catalogSkins.map((skin) => [skin.id, createCatalogEntry(skin, mapDataUrl)] as const),
    ...downloadedSkins.map((skin) => [skin.id, createInstalledEntry(skin, "ready")] as const),
  ]);
  // A later release may bundle a skin that this phone downloaded.
  for (const { id } of bundledSkins) entriesById.delete(id);

  return [
    ...bundledSkins.map((skin) => createInstalledEntry(skin, "bundled")),
    ...[...entriesById.values()]
      .map((entry) => applyDownloadState(entry, downloads.get(entry.id)))
      .sort((first, second) => first.name.localeCompare(second.name)),
  ];
}
