import { copyFileSync, mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { OVERLAY_IDS } from "@/src/features/skins/types/overlay.types";
import { runCommand } from "@/tools/shared/runCommand";

import { createFontFace, getFontPath } from "./fonts";
import { OUTPUT_DIRECTORY } from "./paths";

const SKINS = [
  {
    id: "coast",
    name: "Coast",
    look: "daytime",
    land: "#ffeec2",
    ink: "#12456b",
    active: "#0b6f9c",
    activeText: "#ffffff",
    fonts: [
      createFontFace("pacifico", "Pacifico_400Regular"),
      createFontFace("nunito", "Nunito_800ExtraBold"),
    ],
  },
  {
    id: "sketch",
    name: "Sketch",
    look: "notebook",
    land: "#fbf8ee",
    ink: "#23366e",
    active: "#ffe81a",
    activeText: "#23366e",
    fonts: [
      createFontFace("gochi-hand", "GochiHand_400Regular"),
      createFontFace("patrick-hand", "PatrickHand_400Regular"),
    ],
  },
];

function writeOutput(relativePath: string, content: string): void {
  const filePath = path.join(OUTPUT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

runCommand(async () => {
  const entries = SKINS.map((skin) => {
    const lookId = `${skin.id}-${skin.look}`;
    const empty = { type: "geojson", data: { type: "FeatureCollection", features: [] } };
    const style = {
      version: 8,
      name: lookId,
      glyphs: "{skinAssetsUrl}/glyphs/{fontstack}/{range}.pbf",
      sprite: `{skinAssetsUrl}/${skin.id}/sprites/${lookId}`,
      sources: {
        basemap: { type: "vector", tiles: ["{mapDataUrl}/tiles/{z}/{x}/{y}.pbf"], maxzoom: 14 },
        ...Object.fromEntries(OVERLAY_IDS.map((id) => [id, empty])),
      },
      layers: [
        { id: "land", type: "background", paint: { "background-color": skin.land } },
        {
          id: "water",
          type: "fill",
          source: "basemap",
          "source-layer": "water",
          paint: { "fill-color": "#0fa3cf" },
        },
        {
          id: "roads",
          type: "line",
          source: "basemap",
          "source-layer": "transportation",
          paint: { "line-color": skin.ink },
        },
        ...["places-minor", "places-major"].map((id) => ({
          id,
          type: "circle",
          source: "basemap",
          "source-layer": "poi",
          paint: { "circle-radius": 2 },
        })),
        ...OVERLAY_IDS.map((id) =>
          ["results", "pin", "puck", "routeLabels"].includes(id)
            ? {
                id: `${id}-marker`,
                type: "circle",
                source: id,
                paint: { "circle-color": skin.ink, "circle-radius": 9 },
              }
            : {
                id: `${id}-line`,
                type: "line",
                source: id,
                paint: { "line-color": "#f0263c", "line-width": 6 },
              },
        ),
      ],
    };
    writeOutput(`${skin.id}/styles/${lookId}.json`, JSON.stringify(style));
    mkdirSync(path.join(OUTPUT_DIRECTORY, "fonts"), { recursive: true });
    for (const font of skin.fonts)
      copyFileSync(getFontPath(font), path.join(OUTPUT_DIRECTORY, `fonts/${font.name}.ttf`));
    const controls = {
      surfaceColor: "#fffdf6",
      textColor: skin.ink,
      activeColor: skin.active,
      activeTextColor: skin.activeText,
      borderColor: "#ffffff",
      borderWidth: 2,
      boxShadow: "0px 5px 14px #12456b45",
      bannerColor: skin.ink,
      bannerTextColor: "#ffffff",
      warningColor: "#fff4cc",
      warningTextColor: "#8a5300",
      endButtonColor: "#c4161f",
      endButtonTextColor: "#ffffff",
      displayFont: { family: skin.fonts[0].name, sizeScale: 1 },
      bodyFont: { family: skin.fonts[1].name, sizeScale: 1 },
      statusBarStyle: "dark",
    };
    return `{ id: "${skin.id}", name: "${skin.name}", styleVersion: 1, supports3D: false, looks: [{
      id: "${lookId}", skinId: "${skin.id}", name: "${skin.look}", isFree: true, controls: ${JSON.stringify(controls)},
      loadStyle: () => require("./${skin.id}/styles/${lookId}.json"),
      loadFonts: () => ({ ${skin.fonts.map(({ name }) => `${name}: require("./fonts/${name}.ttf")`).join(", ")} }),
      loadOverlayImage: () => null,
      loadThumbnail: () => require("../images/skins/${lookId}.jpg"),
    }] }`;
  });
  writeOutput(
    "index.ts",
    `import type { BundledSkin } from "@/src/features/skins/types/skin.types";\n\nexport const BUNDLED_SKINS: readonly BundledSkin[] = [${entries.join(",\n")}];\n`,
  );
});
