import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import { wcagContrast } from "culori";

import { getCatalogDirectoryPath } from "@/src/features/skins/catalog/skinCatalogSchema";
import { OVERLAY_IDS } from "@/src/features/skins/types/overlay.types";
import { PLACE_LAYER_IDS } from "@/src/features/skins/utils/placeLayers";
import { resolveStyleUrls } from "@/src/features/skins/utils/resolveStyleUrls";
import { findNativeViolations, listSpriteNames } from "@/test/support/styleInspection";

import { decodeGlyphRange } from "./build/glyphFormat";
import { resolveLooks } from "./build/resolveLooks";
import { BUNDLED_DEFINITIONS } from "./definitions";
import { CATALOG_DEFINITIONS } from "./definitions/catalog";
import {
  CATALOG_OUTPUT_DIRECTORY,
  getThumbnailPath,
  OUTPUT_DIRECTORY,
  THUMBNAIL_DIRECTORY,
} from "./paths";

// These tests read the output of `npm run skins:build`, which is what the app ships.

const MAX_LAYER_COUNT = 84;
const MAX_TOTAL_BYTES = 25_000_000;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

/** Returns the looks of `skin`, with styles whose asset URLs are file paths. */
function readLooks(skin, directory) {
  const baseUrls = {
    mapDataUrl: "https://maps.example",
    skinAssetsUrl: OUTPUT_DIRECTORY,
    downloadedSkinUrl: directory,
  };
  return resolveLooks(skin).map(({ metadata, design }) => {
    const style = readJson(path.join(directory, `styles/${metadata.id}.json`));
    return { ...metadata, skin, design, style: resolveStyleUrls(style, baseUrls) };
  });
}

const looks = [
  ...BUNDLED_DEFINITIONS.flatMap((skin) => readLooks(skin, path.join(OUTPUT_DIRECTORY, skin.id))),
  ...CATALOG_DEFINITIONS.flatMap((skin) =>
    readLooks(skin, path.join(CATALOG_OUTPUT_DIRECTORY, getCatalogDirectoryPath(skin))),
  ),
];

test.each([...BUNDLED_DEFINITIONS, ...CATALOG_DEFINITIONS])(
  "$id has a free look and two paid ones",
  (skin) => {
    expect(looks.filter((look) => look.skin === skin).map((look) => look.isFree)).toEqual([
      true,
      false,
      false,
    ]);
  },
);

describe.each(looks)("$id", ({ id, skin, design, controls, style }) => {
  test("passes the style validator", () => {
    expect(validateStyleMin(style).map((error) => error.message)).toEqual([]);
  });

  test("uses nothing that MapLibre Native lacks", () => {
    expect(findNativeViolations(style)).toEqual([]);
  });

  test.each(["", "@2x"])("has every sprite that it names in the atlas%s", (suffix) => {
    const atlasIndex = readJson(`${style.sprite}${suffix}.json`);

    expect(listSpriteNames(style).filter((name) => !atlasIndex[name])).toEqual([]);
    expect(existsSync(`${style.sprite}${suffix}.png`)).toBe(true);
  });

  test("stays within the layer budget", () => {
    expect(style.layers.length).toBeLessThanOrEqual(MAX_LAYER_COUNT);
  });

  test("has the layers of each overlay together, in draw order", () => {
    const sources = style.layers.map((layer) => layer.source);
    const sourceRuns = sources.filter((source, index) => source !== sources[index - 1]);

    expect(sourceRuns.filter((source) => OVERLAY_IDS.includes(source))).toEqual(OVERLAY_IDS);
  });

  test("draws city and country names above the fog, and district names below it", () => {
    const expectedOrder = ["district-names", "fog-fill", "city-names", "world-country-names"];
    const layerIds = style.layers.map((layer) => layer.id);

    expect(layerIds.filter((layerId) => expectedOrder.includes(layerId))).toEqual(expectedOrder);
  });

  test("has the tappable place layers", () => {
    expect(style.layers.map((layer) => layer.id)).toEqual(expect.arrayContaining(PLACE_LAYER_IDS));
  });

  test("hides the world outline at street zoom", () => {
    const worldLayers = style.layers.filter((layer) => layer.id.startsWith("world-"));

    expect(Math.max(...worldLayers.map((layer) => layer.maxzoom ?? Infinity))).toBe(14);
  });

  test("draws the expanded land like the rest of the land", () => {
    const getPaint = (layerId) => style.layers.find((layer) => layer.id === layerId).paint;

    expect(getPaint("world-expanded-land")).toEqual(getPaint("world-land"));
  });

  test("extrudes only with supports3D, and only from zoom 15", () => {
    const extrusions = style.layers.filter((layer) => layer.type === "fill-extrusion");

    expect(extrusions.length > 0).toBe(skin.light !== undefined);
    expect(extrusions.filter((layer) => !(layer.minzoom >= 15))).toEqual([]);
  });

  test("has 4.5:1 contrast on the controls and route labels", () => {
    const pairs = {
      surface: [controls.textColor, controls.surfaceColor],
      active: [controls.activeTextColor, controls.activeColor],
      banner: [controls.bannerTextColor, controls.bannerColor],
      warning: [controls.warningTextColor, controls.warningColor],
      endButton: [controls.endButtonTextColor, controls.endButtonColor],
      routeLabel: [design.labels.street.color, design.labels.street.haloColor],
      selectedRouteLabel: [design.overlays.casingColor, design.overlays.routeColor],
    };

    expect(Object.entries(pairs).filter(([, [a, b]]) => wcagContrast(a, b) < 4.5)).toEqual([]);
  });

  test("has a thumbnail", () => {
    expect(existsSync(getThumbnailPath(id))).toBe(true);
  });
});

const rangePathTemplates = new Set(
  looks.flatMap(({ style }) =>
    style.layers
      .filter((layer) => layer.layout?.["text-field"])
      .map((layer) => style.glyphs.replace("{fontstack}", layer.layout["text-font"])),
  ),
);

const glyphStacks = [...rangePathTemplates].map((template) => ({
  name: path.basename(path.dirname(template)),
  template,
}));

describe.each(glyphStacks)("glyph stack $name", ({ template }) => {
  const getRangePath = (rangeIndex) =>
    template.replace("{range}", `${rangeIndex * 256}-${rangeIndex * 256 + 255}`);

  test("has all 256 ranges", () => {
    const rangePaths = Array.from({ length: 256 }, (_, rangeIndex) => getRangePath(rangeIndex));

    expect(rangePaths.filter((rangePath) => !existsSync(rangePath))).toEqual([]);
  });

  test("has the letters of every supported script", () => {
    const names =
      "Łódź Ħamrun Țară Тверская Київ Αθήνα Đường Nguyễn Huệ القاهرة ﺍﻟﻘﺎﻫﺮﺓ پل ירושלים กรุงเทพ №";
    const missingCharacters = [...names].filter((character) => {
      const codePoint = character.codePointAt(0);
      return !decodeGlyphRange(readFileSync(getRangePath(codePoint >> 8))).has(codePoint);
    });

    expect(missingCharacters).toEqual([]);
  });

  test("has the letters of the skin's face and the fallback faces on one baseline", () => {
    const bottomEdges = [..."HĦНΗהاก"].map((character) => {
      const codePoint = character.codePointAt(0);
      const glyph = decodeGlyphRange(readFileSync(getRangePath(codePoint >> 8))).get(codePoint);
      return glyph.top - glyph.height;
    });

    expect(Math.max(...bottomEdges) - Math.min(...bottomEdges)).toBeLessThanOrEqual(1);
  });
});

test("the bundled skin assets stay within 25 MB", () => {
  const totalBytes = [OUTPUT_DIRECTORY, THUMBNAIL_DIRECTORY]
    .flatMap((directory) => readdirSync(directory, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .reduce((sum, entry) => sum + statSync(path.join(entry.parentPath, entry.name)).size, 0);

  expect(totalBytes).toBeLessThan(MAX_TOTAL_BYTES);
});
