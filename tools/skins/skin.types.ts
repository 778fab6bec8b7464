import type { LightSpecification } from "@maplibre/maplibre-gl-style-spec";

import type { ControlTheme } from "@/src/features/skins/types/skin.types";

import type { PlaceIcon } from "./art/placeIcons";
import type { ColorTransform } from "./colors";
import type { FontFace } from "./fonts";
import type { BaseDesign } from "./layers/baseLayers";
import type { LabelDesign } from "./layers/labels";
import type { OverlayDesign } from "./layers/overlays";

/** Hex colors by role. */
export type Palette = Record<string, string>;

/** SVG documents by sprite name. */
export type SpriteSources = Record<string, string>;

/** What a skin draws with one palette. */
export interface SkinDesign extends BaseDesign {
  labels: LabelDesign;
  overlays: OverlayDesign;
  /** Returns the SVG document of a place icon. A `place-<id>.svg` file takes precedence. */
  drawPlaceIcon: (icon: PlaceIcon) => string;
  /** Sprites drawn in code. They use the palette, so they are not recolored. */
  sprites?: SpriteSources;
}

type ControlColors = Omit<ControlTheme, "displayFont" | "bodyFont">;
type OptionalControlKey = Extract<keyof ControlColors, `${"banner" | "warning" | "end"}${string}`>;

/** The banner defaults to the surface colors, warnings to amber and the End button to red. */
type ControlDesign = Omit<ControlColors, OptionalControlKey> &
  Partial<Pick<ControlColors, OptionalControlKey>>;

export interface LookDefinition<SkinPalette extends Palette = Palette> {
  /** Unique within the skin. The look's id is `<skinId>-<slug>`. */
  slug: string;
  name: string;
  controls: ControlDesign;
  /** Replaces entries of the skin's palette. */
  palette?: Partial<SkinPalette>;
  /** Applies to the other palette entries and to every color in the skin's SVG files. */
  recolor?: ColorTransform;
  /** Replaces `recolor` for the SVG files whose name starts with the key; the first match wins. */
  recolorSprites?: Record<string, ColorTransform>;
}

export interface SkinFont {
  face: FontFace;
  /** Font size multiplier on the controls. Defaults to 1. */
  sizeScale?: number;
}

export interface SkinDefinition<SkinPalette extends Palette = Palette> {
  /** Also the name of the skin's directory. */
  id: string;
  name: string;
  /** Increment it to make phones download a catalog skin again. */
  styleVersion: number;
  /** Lights the extrusions. A skin that sets it has `supports3D`. */
  light?: LightSpecification;
  fonts: {
    display: SkinFont;
    body: SkinFont;
    /** The font of the controls' small text and digits. Defaults to "body". */
    controlText?: "display" | "body";
  };
  palette: SkinPalette;
  /** The first look is the free default. */
  looks: LookDefinition<SkinPalette>[];
  // Method syntax keeps a definition with a specific palette assignable to `SkinDefinition`.
  createDesign(palette: SkinPalette): SkinDesign;
}
