import path from "node:path";

import { runCommand } from "@/tools/shared/runCommand";

import { getThumbnailPath, PROJECT_DIRECTORY, SAMPLE_TILES_PATH } from "./paths";
import { createPuck, ONBOARDING_OVERLAYS } from "./render/sampleScenes";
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
const THUMBNAIL_PUCK = [7.42127, 43.73503];

const ONBOARDING_PATH = path.join(PROJECT_DIRECTORY, "assets/images/onboarding-skins.jpg");
const ONBOARDING_LOOK_IDS = [
  "coast-daytime",
  "pixel-overworld",
  "graffiti-blacklight",
  "frontier-parchment",
  "sketch-notebook",
];
const ONBOARDING_SIZE = { width: 402, height: 450 };
/** How far each strip leans to the right from bottom to top. */
const STRIP_SLANT = 130;
const STRIP_GAP = 3;

async function writeThumbnail(renderer: Renderer, skinLook: SkinLook): Promise<void> {
  const source = await renderer.drawMap(skinLook, {
    camera: { center: THUMBNAIL_CENTER, zoom: 15.3, pitch: skinLook.skin.light ? 45 : 0 },
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    pixelRatio: THUMBNAIL_PIXEL_RATIO,
    overlays: { puck: createPuck(THUMBNAIL_PUCK, 0) },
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
  const lean = STRIP_SLANT / 2;
  return `polygon(${left + lean}px 0,${right + lean}px 0,${right - lean}px 100%,${left - lean}px 100%)`;
}

async function writeOnboardingImage(renderer: Renderer): Promise<void> {
  const { width, height } = ONBOARDING_SIZE;
  const skinLooks = findLooks(ONBOARDING_LOOK_IDS);
  const strips: string[] = [];
  for (const [index, skinLook] of skinLooks.entries()) {
    const source = await renderer.drawMap(skinLook, {
      camera: { center: [7.4228, 43.7362], zoom: 15.9 },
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

// With skin or look ids as arguments, only their thumbnails are written.
runCommand(async () => {
  const ids = process.argv.slice(2);
  const skinLooks = ids.length > 0 ? findLooks(ids) : listLooks();
  await withRenderer(SAMPLE_TILES_PATH, async (renderer) => {
    for (const skinLook of skinLooks) await writeThumbnail(renderer, skinLook);
    if (ids.length === 0) await writeOnboardingImage(renderer);
  });
});
