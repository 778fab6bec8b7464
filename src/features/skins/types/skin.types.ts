import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";

/** Colors and fonts of the controls that float over the map. */
export interface ControlTheme {
  surfaceColor: string;
  textColor: string;
  activeColor: string;
  activeTextColor: string;
  borderColor: string;
  borderWidth: number;
  /** A CSS box-shadow value. */
  boxShadow: string;
  bannerColor: string;
  bannerTextColor: string;
  warningColor: string;
  warningTextColor: string;
  endButtonColor: string;
  endButtonTextColor: string;
  displayFont: ControlFont;
  /** Also used for digits. */
  bodyFont: ControlFont;
  statusBarStyle: "light" | "dark";
}

export interface ControlFont {
  family: string;
  /** Font size multiplier that evens out the visual size of different faces. */
  sizeScale: number;
}

export interface Look {
  id: string;
  skinId: string;
  name: string;
  isFree: boolean;
  controls: ControlTheme;
}

export interface Skin {
  id: string;
  name: string;
  styleVersion: number;
  supports3D: boolean;
  /** The first look is the free default. */
  looks: Look[];
}

/** The value of `require` for an image or a font: a Metro asset id. */
export type AssetModule = number;

/** A look that ships with the app. Each loader evaluates its module on the first call. */
export interface BundledLook extends Look {
  /** The style still has URL placeholders; pass it to `resolveStyleUrls`. */
  loadStyle: () => StyleSpecification;
  /** The fonts that `controls` names, by family, as `expo-font` takes them. */
  loadFonts: () => Record<string, AssetModule>;
  /** A touch-transparent image to stretch over the map, or null when the look has none. */
  loadOverlayImage: () => AssetModule | null;
  loadThumbnail: () => AssetModule;
}

/** @public The generated, git-ignored `assets/skins` module imports it. */
export interface BundledSkin extends Skin {
  looks: BundledLook[];
}
