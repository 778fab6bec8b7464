import { computeDigest } from "@/src/api/formats/fileDigest";
import { OVERLAY_IDS } from "@/src/features/skins/types/overlay.types";

const FONT = { family: "TestFont", sizeScale: 1 };
const COLOR_NAMES = [
  ...["surface", "text", "active", "activeText", "border", "banner", "bannerText"],
  ...["warning", "warningText", "endButton", "endButtonText"],
];

const CONTROLS = {
  ...Object.fromEntries(COLOR_NAMES.map((name) => [`${name}Color`, "#123456"])),
  borderWidth: 1,
  boxShadow: "none",
  displayFont: FONT,
  bodyFont: FONT,
  statusBarStyle: "dark",
};

function createStyle(name: string) {
  const source = { type: "geojson", data: { type: "FeatureCollection", features: [] } };
  return {
    version: 8,
    name,
    glyphs: "{skinAssetsUrl}/glyphs/{fontstack}/{range}.pbf",
    sprite: "{downloadedSkinUrl}/sprite",
    sources: Object.fromEntries(OVERLAY_IDS.map((overlayId) => [overlayId, source])),
    layers: [],
  };
}

/** Returns a catalog entry with a free and a paid look, and the text of its files by path. */
export function createCatalogSkin({ id = "lava", styleVersion = 1, styleOverrides = {} } = {}) {
  const contents = {
    "style.json": JSON.stringify({ ...createStyle(`${id} v${styleVersion}`), ...styleOverrides }),
    "thumbnail.jpg": "thumbnail",
    "fonts/Test Font.ttf": "font",
    "sprite@2x.png": "sprite",
  };
  const createLook = (name: string, isFree: boolean) => ({
    id: `${id}-${name}`,
    name,
    isFree,
    controls: CONTROLS,
    stylePath: "style.json",
    thumbnailPath: "thumbnail.jpg",
    overlayImagePath: null,
    fontPaths: { TestFont: "fonts/Test Font.ttf" },
  });
  const files = Object.entries(contents).map(([path, text]) => {
    const { size, checksum } = computeDigest(new TextEncoder().encode(text));
    return { path, bytes: size, crc32: checksum };
  });

  const looks = [createLook("day", true), createLook("night", false)];
  return { skin: { id, name: id, styleVersion, supports3D: false, files, looks }, contents };
}
