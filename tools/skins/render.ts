import { parseArgs } from "node:util";

import { runCommand } from "@/tools/shared/runCommand";

import { SAMPLE_TILES_PATH } from "./paths";
import { getSampleCamera, SCENES } from "./render/sampleScenes";
import { arrangeFigures, drawFigure } from "./render/sheet";
import { type Camera, findLooks, withRenderer } from "./render/withRenderer";

const USAGE = `Usage: npm run skins:render -- LOOK_OR_SKIN_ID... --output FILE.png
  [--view ZOOM/LAT/LON[/BEARING/PITCH]]... [--tiles FILE.mbtiles] [--size WIDTHxHEIGHT]
  [--scale PIXEL_RATIO] [--columns COUNT] [--scene ${Object.keys(SCENES).join("|")}] [--grayscale]`;

function parseNumbers(text: string, separator: string, minCount: number): number[] {
  const numbers = text.split(separator).map(Number);
  if (numbers.length < minCount || !numbers.every(Number.isFinite)) {
    throw new Error(
      `Expected ${minCount} numbers separated by "${separator}", got "${text}"\n${USAGE}`,
    );
  }
  return numbers;
}

function parseCamera(text: string): Camera {
  const [zoom, lat, lon, bearing = 0, pitch = 0] = parseNumbers(text, "/", 3);
  return { center: [lon, lat], zoom, bearing, pitch };
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      output: { type: "string" },
      view: { type: "string", multiple: true },
      tiles: { type: "string", default: SAMPLE_TILES_PATH },
      size: { type: "string", default: "402x874" },
      scale: { type: "string", default: "2" },
      columns: { type: "string", default: "4" },
      scene: { type: "string", default: "route" },
      grayscale: { type: "boolean" },
    },
  });
  const outputPath = values.output;
  const overlays = SCENES[values.scene];
  if (!outputPath || !overlays || positionals.length === 0) throw new Error(USAGE);
  const [width, height] = parseNumbers(values.size, "x", 2);
  const [pixelRatio] = parseNumbers(values.scale, ",", 1);
  const [columnCount] = parseNumbers(values.columns, ",", 1);
  const cameras = values.view?.map(parseCamera);
  const skinLooks = findLooks(positionals);

  await withRenderer(values.tiles, async (renderer) => {
    const figures: string[] = [];
    for (const skinLook of skinLooks) {
      for (const camera of cameras ?? [getSampleCamera(skinLook.skin)]) {
        const view = { camera, width, height, pixelRatio, overlays };
        const caption = `${skinLook.look.metadata.id} z${camera.zoom}`;
        figures.push(await drawFigure(renderer, skinLook, view, caption));
      }
    }
    const sheet = arrangeFigures(figures, Math.min(columnCount, figures.length));
    const html = values.grayscale
      ? `<div style="display:inline-flex;filter:grayscale(1)">${sheet}</div>`
      : sheet;
    await renderer.writeImage(html, outputPath, pixelRatio);
  });
});
