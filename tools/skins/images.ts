import { readFileSync } from "node:fs";
import path from "node:path";

import { createPuckFeature } from "@/src/features/map/utils/overlayData";
import { PROJECT_DIRECTORY } from "@/tools/shared/projectDirectory";
import { runCommand } from "@/tools/shared/runCommand";

import { BUNDLED_DEFINITIONS } from "./definitions";
import { getThumbnailPath, SAMPLE_TILES_PATH } from "./paths";
import { getSampleCamera, ONBOARDING_OVERLAYS, SCENES } from "./render/sampleScenes";
import { arrangeFigures, drawFigure } from "./render/sheet";
import {
  findLooks,
  listLooks,
  type Renderer,
  type SkinLook,
  withRenderer,
} from "./render/withRenderer";

const THUMBNAIL_SIZE = 176;
const THUMBNAIL_PIXEL_RATIO = 1.5;
const THUMBNAIL_CENTER: [number, number] = [7.42165, 43.7349];
const THUMBNAIL_PUCK = { lat: 43.73503, lon: 7.42127 };

const ONBOARDING_PATH = path.join(PROJECT_DIRECTORY, "assets/images/onboarding-skins.jpg");
const ONBOARDING_LOOK_IDS = [
  "coast-daytime",
  "pixel-overworld",
  "neon-night-drive",
  "graffiti-daytime",
  "art-deco-gilded",
];
const ONBOARDING_SIZE = { width: 402, height: 450 };
/** The horizontal offset of a strip's top edge from its bottom edge. */
const STRIP_SLANT = 130;
const STRIP_GAP = 3;

const SKIN_SHEET_PATH = path.join(PROJECT_DIRECTORY, "docs/images/skins.jpg");
const LOOK_SHEET_PATH = path.join(PROJECT_DIRECTORY, "docs/images/looks.jpg");

async function writeThumbnail(renderer: Renderer, skinLook: SkinLook): Promise<void> {
  const source = await renderer.drawMap(skinLook, {
    camera: { center: THUMBNAIL_CENTER, zoom: 15.3, pitch: skinLook.skin.light ? 45 : 0 },
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    pixelRatio: THUMBNAIL_PIXEL_RATIO,
    overlays: { puck: createPuckFeature(THUMBNAIL_PUCK, 0) },
    hasText: false,
  });
  const outputPath = getThumbnailPath(skinLook.look.metadata.id);
  const html = `<img src="${source}" width="${THUMBNAIL_SIZE}" style="display:block">`;
  await renderer.writeImage(html, outputPath, THUMBNAIL_PIXEL_RATIO);
}

/** Returns the CSS clip path of strip `index`. The outer strips reach the image's edges. */
function getStripClipPath(index: number, stripCount: number): string {
  const { width } = ONBOARDING_SIZE;
  const getEdge = (edgeIndex: number) => (edgeIndex * width) / stripCount;
  const left = index === 0 ? -width : getEdge(index) + STRIP_GAP / 2;
  const right = index === stripCount - 1 ? width * 2 : getEdge(index + 1) - STRIP_GAP / 2;
  const slantOffset = STRIP_SLANT / 2;
  return `polygon(${left + slantOffset}px 0,${right + slantOffset}px 0,${right - slantOffset}px 100%,${left - slantOffset}px 100%)`;
}

async function writeOnboardingImage(renderer: Renderer): Promise<void> {
  const { width, height } = ONBOARDING_SIZE;
  const skinLooks = findLooks(ONBOARDING_LOOK_IDS);
  const strips: string[] = [];
  for (const [index, skinLook] of skinLooks.entries()) {
    const source = await renderer.drawMap(skinLook, {
      camera: { center: [7.42325, 43.7361], zoom: 15.7 },
      ...ONBOARDING_SIZE,
      pixelRatio: 2,
      overlays: ONBOARDING_OVERLAYS,
      hasText: false,
    });
    const style = `position:absolute;clip-path:${getStripClipPath(index, skinLooks.length)}`;
    strips.push(`<img src="${source}" width="${width}" style="${style}">`);
  }
  const html = `<div style="width:${width}px;height:${height}px;background:#fff">${strips.join("")}</div>`;
  await renderer.writeImage(html, ONBOARDING_PATH, 2);
}

async function writeSkinSheet(renderer: Renderer): Promise<void> {
  const defaultLooks = listLooks().filter(
    ({ skin, look }) => look.metadata.isFree && BUNDLED_DEFINITIONS.includes(skin),
  );
  const figures: string[] = [];
  for (const skinLook of defaultLooks) {
    const view = {
      camera: getSampleCamera(skinLook.skin),
      width: 402,
      height: 780,
      pixelRatio: 2,
      overlays: SCENES.route,
    };
    figures.push(await drawFigure(renderer, skinLook, view, skinLook.skin.name));
  }
  await renderer.writeImage(arrangeFigures(figures, 6), SKIN_SHEET_PATH, 1);
}

async function writeLookSheet(renderer: Renderer): Promise<void> {
  const figures = listLooks().map(({ skin, look: { metadata } }) => {
    const thumbnail = readFileSync(getThumbnailPath(metadata.id)).toString("base64");
    const image = `<img src="data:image/jpeg;base64,${thumbnail}" width="${THUMBNAIL_SIZE}">`;
    return `<div style="font-size:14px">${image}<br>${skin.name}: ${metadata.name}</div>`;
  });
  await renderer.writeImage(arrangeFigures(figures, 9), LOOK_SHEET_PATH, 1);
}

// With skin or look ids as arguments, only their thumbnails are written.
runCommand(async () => {
  const ids = process.argv.slice(2);
  const skinLooks = ids.length > 0 ? findLooks(ids) : listLooks();
  await withRenderer(SAMPLE_TILES_PATH, async (renderer) => {
    for (const skinLook of skinLooks) await writeThumbnail(renderer, skinLook);
    if (ids.length > 0) return;
    await writeOnboardingImage(renderer);
    await writeSkinSheet(renderer);
    await writeLookSheet(renderer);
  });
});
