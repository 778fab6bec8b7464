import { createHttpClient } from "@/src/api/httpClient";
import { MapDataError } from "@/src/api/mapDataError";
import type { EntitlementController } from "@/src/services/purchases/entitlementController";
import type { Services } from "@/src/services/types/services.types";
import { createStore, type ReadableStore } from "@/src/utils/store";

import { createSkinEntries, type DownloadState } from "./createSkinEntries";
import { createSkinInstaller } from "./createSkinInstaller";
import { fetchSkinCatalog } from "./skinCatalog.api";
import type { CatalogSkin } from "./skinCatalogSchema";
import type { ActiveLook, InstalledSkin, SkinEntry } from "./skinLibrary.types";
import type { Look } from "../types/skin.types";

/** Progress is published in steps of this size, which bounds how often the picker renders. */
const PROGRESS_STEP = 0.02;

type DownloadOutcome = "ready" | "unreachable" | "corrupt";

export interface SkinLibrary {
  entries: ReadableStore<SkinEntry[]>;
  /**
   * The look to draw. The settings hold the user's choice; while that look is locked this is its
   * skin's default, so a purchase or an expiry takes effect without a change of settings.
   */
  activeLook: ReadableStore<ActiveLook>;
  /** Resolves once `activeLook` reflects the stored entitlement and downloads. Never rejects. */
  waitUntilLoaded: () => Promise<void>;
  /** Lists the catalog's skins and updates the downloaded ones. Keeps the list on a failure. */
  refreshCatalog: () => Promise<void>;
  /** Applies `look` at once. Rejects when the choice cannot be stored. */
  selectLook: (look: Look) => Promise<void>;
  /**
   * Applies a skin's default look. A skin from the catalog is downloaded first, and is applied
   * unless the user has chosen another since. Rejects when the choice cannot be stored.
   */
  selectSkin: (skinId: string) => Promise<DownloadOutcome>;
}

type Dependencies = Pick<
  Services,
  "deviceStatus" | "keyValueStorage" | "mapDataUrl" | "settings" | "skinFiles"
> & {
  /** The first one is the fallback for an unknown skin id. */
  bundledSkins: readonly InstalledSkin[];
  entitlements: Pick<EntitlementController, "entitlement" | "waitUntilLoaded">;
};

export function createSkinLibrary(dependencies: Dependencies): SkinLibrary {
  const { bundledSkins, deviceStatus, entitlements, mapDataUrl, settings } = dependencies;
  const installer = createSkinInstaller(dependencies);
  const client = createHttpClient(mapDataUrl);
  const downloads = new Map<string, DownloadState>();
  const runningDownloads = new Map<string, Promise<DownloadOutcome>>();
  let catalogSkins: CatalogSkin[] = [];
  let lastSelectedSkinId: string | null = null;

  const entries = createStore(getEntries());
  const activeLook = createStore(getActiveLook());

  function findInstalledSkin(skinId: string): InstalledSkin | undefined {
    return [...bundledSkins, ...installer.downloadedSkins.getState()].find(
      ({ id }) => id === skinId,
    );
  }

  function getEntries(): SkinEntry[] {
    const downloadedSkins = installer.downloadedSkins.getState();
    return createSkinEntries({
      bundledSkins,
      downloadedSkins,
      catalogSkins,
      downloads,
      mapDataUrl,
    });
  }

  function getActiveLook(): ActiveLook {
    const { activeSkinId, activeLookId } = settings.getState();
    const { pro } = entitlements.entitlement.getState();
    const skin = findInstalledSkin(activeSkinId) ?? bundledSkins[0];
    const look = skin.looks.find(({ id, isFree }) => id === activeLookId && (isFree || pro));
    return { skin, look: look ?? skin.looks[0] };
  }

  function publishActiveLook() {
    const nextActiveLook = getActiveLook();
    if (nextActiveLook.look !== activeLook.getState().look) activeLook.setState(nextActiveLook);
  }

  function setDownloadState(skinId: string, state: DownloadState | null) {
    if (state) downloads.set(skinId, state);
    else downloads.delete(skinId);
    entries.setState(getEntries());
  }

  async function runDownload(skin: CatalogSkin): Promise<DownloadOutcome> {
    let publishedProgress = 0;
    setDownloadState(skin.id, { status: "downloading", progress: 0 });
    try {
      if (!deviceStatus.isOnline.getState()) throw new MapDataError("unreachable", "No network");
      await installer.installSkin(skin, (progress) => {
        if (progress - publishedProgress < PROGRESS_STEP) return;
        publishedProgress = progress;
        setDownloadState(skin.id, { status: "downloading", progress });
      });
      setDownloadState(skin.id, null);
      return "ready";
    } catch (error) {
      setDownloadState(skin.id, { status: "failed" });
      return error instanceof MapDataError && error.code === "corrupt" ? "corrupt" : "unreachable";
    }
  }

  function downloadSkin(skin: CatalogSkin): Promise<DownloadOutcome> {
    const download =
      runningDownloads.get(skin.id) ??
      runDownload(skin).finally(() => runningDownloads.delete(skin.id));
    runningDownloads.set(skin.id, download);
    return download;
  }

  function isUpdate({ id, styleVersion }: CatalogSkin): boolean {
    const installedSkin = findInstalledSkin(id);
    if (!installedSkin || bundledSkins.includes(installedSkin)) return false;
    return installedSkin.styleVersion < styleVersion;
  }

  async function fetchCatalog() {
    if (!deviceStatus.isOnline.getState()) return;
    // A host need not have a catalog, and the installed skins work without one.
    catalogSkins = await fetchSkinCatalog(client).catch(() => catalogSkins);
    entries.setState(getEntries());
  }

  function selectLook({ id, skinId }: Look): Promise<void> {
    lastSelectedSkinId = skinId;
    return settings.updateSettings({ activeSkinId: skinId, activeLookId: id });
  }

  async function downloadLatestVersion(skinId: string): Promise<DownloadOutcome> {
    // The host may have replaced the version that failed.
    if (downloads.get(skinId)?.status === "failed") await fetchCatalog();
    if (findInstalledSkin(skinId)) return "ready";
    const catalogSkin = catalogSkins.find(({ id }) => id === skinId);
    return catalogSkin ? downloadSkin(catalogSkin) : "unreachable";
  }

  async function selectSkin(skinId: string): Promise<DownloadOutcome> {
    lastSelectedSkinId = skinId;
    const outcome = findInstalledSkin(skinId) ? "ready" : await downloadLatestVersion(skinId);
    const skin = findInstalledSkin(skinId);
    const isNewChoice =
      lastSelectedSkinId === skinId && settings.getState().activeSkinId !== skinId;
    if (skin && isNewChoice) await selectLook(skin.looks[0]);
    return outcome;
  }

  settings.subscribe(publishActiveLook);
  entitlements.entitlement.subscribe(publishActiveLook);
  installer.downloadedSkins.subscribe(() => {
    entries.setState(getEntries());
    publishActiveLook();
  });

  return {
    entries,
    activeLook,
    selectLook,
    selectSkin,
    async waitUntilLoaded() {
      await Promise.all([installer.waitUntilLoaded(), entitlements.waitUntilLoaded()]);
    },
    async refreshCatalog() {
      await installer.waitUntilLoaded();
      await fetchCatalog();
      await Promise.all(catalogSkins.filter(isUpdate).map(downloadSkin));
    },
  };
}
