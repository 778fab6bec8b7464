import { chromium } from "@playwright/test";
import type { GeoJSON } from "geojson";

import type { OverlayId } from "@/src/features/skins/types/overlay.types";
import { resolveStyleUrls } from "@/src/features/skins/utils/resolveStyleUrls";
import { getChromiumLaunchOptions } from "@/tools/shared/chromium";

import { buildSkins } from "../build/buildSkins";
import { createBundledStyle } from "../build/createStyle";
import { type ResolvedLook, resolveLooks } from "../build/resolveLooks";
import { BUNDLED_DEFINITIONS } from "../definitions";
import { CATALOG_DEFINITIONS } from "../definitions/catalog";
import { RENDER_OUTPUT_DIRECTORY } from "../paths";
import type { SkinDefinition } from "../skin.types";
import { startRenderServer } from "./startRenderServer";

export interface SkinLook {
  skin: SkinDefinition;
  look: ResolvedLook;
}

export interface Camera {
  center: [lon: number, lat: number];
  zoom: number;
  pitch?: number;
  bearing?: number;
}

export interface MapView {
  camera: Camera;
  width: number;
  height: number;
  pixelRatio: number;
  /** False leaves out the layers that have text. Defaults to true. */
  hasText?: boolean;
  overlays?: Partial<Record<OverlayId, GeoJSON>>;
}

export interface Renderer {
  /** Resolves with a PNG data URL. */
  drawMap: (skinLook: SkinLook, view: MapView) => Promise<string>;
  /** Writes the root element of `html` as a PNG or JPEG file, by the extension of `outputPath`. */
  writeImage: (html: string, outputPath: string, pixelRatio: number) => Promise<void>;
}

const ALL_DEFINITIONS = [...BUNDLED_DEFINITIONS, ...CATALOG_DEFINITIONS];
const JPEG_QUALITY = 82;

export function listLooks(): SkinLook[] {
  return ALL_DEFINITIONS.flatMap((skin) => resolveLooks(skin).map((look) => ({ skin, look })));
}

/** Returns the looks that `ids` name. A skin id stands for all of that skin's looks. */
export function findLooks(ids: string[]): SkinLook[] {
  const allLooks = listLooks();
  return ids.flatMap((id) => {
    const matches = allLooks.filter(({ skin, look }) => skin.id === id || look.metadata.id === id);
    if (matches.length > 0) return matches;
    const lookIds = allLooks.map(({ look }) => look.metadata.id);
    throw new Error(`Unknown look "${id}"; expected a skin id or one of ${lookIds.join(", ")}`);
  });
}

/** Builds the skins, and runs `render` with maplibre-gl in Chromium on the tiles of `tilesPath`. */
export async function withRenderer(
  tilesPath: string,
  render: (renderer: Renderer) => Promise<void>,
): Promise<void> {
  await buildSkins(ALL_DEFINITIONS, RENDER_OUTPUT_DIRECTORY);
  const server = await startRenderServer(tilesPath);
  const browser = await chromium.launch(getChromiumLaunchOptions()).catch((error: unknown) => {
    server.close();
    throw error;
  });
  try {
    const mapPage = await browser.newPage();
    await mapPage.goto(server.url);
    await render({
      drawMap({ skin, look }, { overlays = {}, hasText = true, ...view }) {
        const style = resolveStyleUrls(createBundledStyle(skin, look), server.baseUrls);
        for (const [overlayId, data] of Object.entries(overlays)) {
          style.sources[overlayId] = { type: "geojson", data };
        }
        style.layers = style.layers.filter(
          (layer) => hasText || !("text-field" in (layer.layout ?? {})),
        );
        return mapPage.evaluate(`drawMap(${JSON.stringify({ style, ...view })})`);
      },
      async writeImage(html, outputPath, pixelRatio) {
        const page = await browser.newPage({ deviceScaleFactor: pixelRatio });
        await page.setContent(`<body style="margin:0">${html}</body>`);
        await page.evaluate("document.fonts.ready");
        const quality = outputPath.endsWith(".jpg") ? JPEG_QUALITY : undefined;
        await page.locator("body > *").screenshot({ path: outputPath, quality });
        await page.close();
      },
    });
  } finally {
    await browser.close();
    server.close();
  }
}
