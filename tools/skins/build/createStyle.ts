import type { SourceSpecification, StyleSpecification } from "@maplibre/maplibre-gl-style-spec";

import { MAX_DISPLAY_ZOOM } from "@/src/api/formats/packStyle";
import { COVERAGE_PATH, DISPLAY_TILE_PATH_TEMPLATE } from "@/src/api/formats/paths";
import { OVERLAY_IDS } from "@/src/features/skins/types/overlay.types";
import { URL_PLACEHOLDERS } from "@/src/features/skins/utils/resolveStyleUrls";

import { GLYPH_PATH_TEMPLATE } from "./glyphs";
import { getLookPaths } from "./lookPaths";
import type { ResolvedLook } from "./resolveLooks";
import { createBaseLayers } from "../layers/baseLayers";
import { SOURCE_IDS } from "../layers/features";
import { createLocalLabelLayers, createOrientationLabelLayers } from "../layers/labels";
import { createOverlayLayers } from "../layers/overlays";
import type { SkinDefinition } from "../skin.types";
import { WORLD_TILE_MAX_ZOOM, WORLD_TILE_PATH_TEMPLATE } from "../world/worldTiles";

const { mapDataUrl, skinAssetsUrl, downloadedSkinUrl } = URL_PLACEHOLDERS;

const EMPTY_SOURCE: SourceSpecification = {
  type: "geojson",
  data: { type: "FeatureCollection", features: [] },
};

const SOURCES: StyleSpecification["sources"] = {
  [SOURCE_IDS.basemap]: {
    type: "vector",
    tiles: [`${mapDataUrl}/${DISPLAY_TILE_PATH_TEMPLATE}`],
    maxzoom: MAX_DISPLAY_ZOOM,
  },
  [SOURCE_IDS.coverage]: { type: "geojson", data: `${mapDataUrl}/${COVERAGE_PATH}` },
  [SOURCE_IDS.world]: {
    type: "vector",
    tiles: [`${skinAssetsUrl}/${WORLD_TILE_PATH_TEMPLATE}`],
    maxzoom: WORLD_TILE_MAX_ZOOM,
  },
  ...Object.fromEntries(OVERLAY_IDS.map((overlayId) => [overlayId, EMPTY_SOURCE])),
};

function createStyle(
  skin: SkinDefinition,
  look: ResolvedLook,
  baseUrls: { sprite: string; glyphs: string },
): StyleSpecification {
  const { labels, overlays } = look.design;
  const fonts = { display: skin.fonts.display.face.name, body: skin.fonts.body.face.name };
  const overlayLayers = createOverlayLayers(overlays, { ...labels.street, fontName: fonts.body });
  return {
    version: 8,
    name: look.metadata.id,
    sprite: `${baseUrls.sprite}/${getLookPaths(look.metadata).spriteBase}`,
    glyphs: `${baseUrls.glyphs}/${GLYPH_PATH_TEMPLATE}`,
    light: skin.light,
    sources: SOURCES,
    layers: [
      ...createBaseLayers(look.design),
      ...createLocalLabelLayers(labels, fonts),
      ...overlayLayers.fog,
      ...createOrientationLabelLayers(labels, fonts),
      ...OVERLAY_IDS.filter((id) => id !== "fog").flatMap((id) => overlayLayers[id]),
    ],
  };
}

/** Bundled skins share one glyph directory. */
export function createBundledStyle(skin: SkinDefinition, look: ResolvedLook): StyleSpecification {
  return createStyle(skin, look, { sprite: `${skinAssetsUrl}/${skin.id}`, glyphs: skinAssetsUrl });
}

/** A catalog skin brings its own glyphs, so it works with app releases that predate its fonts. */
export function createCatalogStyle(skin: SkinDefinition, look: ResolvedLook): StyleSpecification {
  return createStyle(skin, look, { sprite: downloadedSkinUrl, glyphs: downloadedSkinUrl });
}
