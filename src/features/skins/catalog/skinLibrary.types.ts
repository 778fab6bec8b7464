import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";

import type { AssetModule, Look, Skin } from "../types/skin.types";

/** A bundled asset, or the URL of a file. */
export type AssetSource = AssetModule | string;

/** A look whose files are on the phone. A `BundledLook` is one. */
export interface InstalledLook extends Look {
  /** The style still has URL placeholders; pass it to `resolveStyleUrls`. */
  loadStyle: () => StyleSpecification;
  loadFonts: () => Record<string, AssetSource>;
  loadOverlayImage: () => AssetSource | null;
  loadThumbnail: () => AssetSource;
  /** Set when the look was downloaded. */
  downloadedSkinUrl?: string;
}

export interface InstalledSkin extends Skin {
  looks: InstalledLook[];
}

export interface ActiveLook {
  skin: InstalledSkin;
  look: InstalledLook;
}

export type AssetState = "bundled" | "notDownloaded" | "downloading" | "ready" | "failed";

/** One card of the Skin Picker. */
export interface SkinEntry {
  id: string;
  name: string;
  assetState: AssetState;
  /** Null until the first download ends. During an update it is the previous version. */
  installedSkin: InstalledSkin | null;
  /** The default look's. */
  controls: Look["controls"];
  loadThumbnail: () => AssetSource;
  /** 0 for a skin that is not in the catalog. */
  downloadBytes: number;
  /** From 0 to 1 while `assetState` is "downloading". */
  progress: number;
}
