import { constants } from "node:zlib";

import { renderAsync } from "@resvg/resvg-js";
import { PNG } from "pngjs";
import potpack from "potpack";

import type { SpriteSources } from "../skin.types";
import type { OutputFiles } from "./CachedOutput";

const PIXEL_RATIOS = [1, 2];
const SPRITE_PADDING = 1;
const STRETCH_INSET_PATTERN = /data-stretch-inset="([\d.]+)"/;

async function renderSvg(svg: string, pixelRatio: number): Promise<PNG> {
  const image = await renderAsync(svg, {
    fitTo: { mode: "zoom", value: pixelRatio },
    font: { loadSystemFonts: false },
  });
  // `image.pixels` has premultiplied alpha, and a PNG file must not.
  return PNG.sync.read(image.asPng());
}

/** The artwork repeats a few exact colors, which deflate best without a row filter. */
function encodePng(image: PNG): Buffer {
  return PNG.sync.write(image, {
    filterType: 0,
    deflateLevel: 6,
    deflateStrategy: constants.Z_DEFAULT_STRATEGY,
  });
}

export async function renderPng(svg: string, pixelRatio: number): Promise<Buffer> {
  return encodePng(await renderSvg(svg, pixelRatio));
}

/** Returns the sprite index fields that keep the border of a `data-stretch-inset` SVG unscaled. */
function describeStretch(svg: string, { width, height }: PNG, pixelRatio: number) {
  const match = STRETCH_INSET_PATTERN.exec(svg);
  if (!match) return {};
  const inset = Number(match[1]) * pixelRatio;
  return {
    stretchX: [[inset, width - inset]],
    stretchY: [[inset, height - inset]],
    content: [inset / 2, inset / 2, width - inset / 2, height - inset / 2],
  };
}

async function createAtlas(sources: SpriteSources, pixelRatio: number) {
  const sprites = await Promise.all(
    Object.entries(sources).map(async ([name, svg]) => {
      const image = await renderSvg(svg, pixelRatio);
      const [w, h] = [image.width + SPRITE_PADDING, image.height + SPRITE_PADDING];
      return { name, svg, image, w, h, x: 0, y: 0 };
    }),
  );
  // Sets `x` and `y` of each sprite.
  const atlasSize = potpack(sprites);

  const atlas = new PNG({ width: atlasSize.w, height: atlasSize.h });
  const index: Record<string, object> = {};
  for (const { name, svg, image, x, y } of sprites) {
    const { width, height } = image;
    PNG.bitblt(image, atlas, 0, 0, width, height, x, y);
    index[name] = { x, y, width, height, pixelRatio, ...describeStretch(svg, image, pixelRatio) };
  }
  return { png: encodePng(atlas), index: JSON.stringify(index) };
}

/** Returns the atlas image and index for each pixel ratio, named as MapLibre requests them. */
export async function createSpriteFiles(
  basePath: string,
  sources: SpriteSources,
): Promise<OutputFiles> {
  const files: OutputFiles = {};
  for (const pixelRatio of PIXEL_RATIOS) {
    const { png, index } = await createAtlas(sources, pixelRatio);
    const suffix = pixelRatio === 1 ? "" : `@${pixelRatio}x`;
    files[`${basePath}${suffix}.png`] = png;
    files[`${basePath}${suffix}.json`] = index;
  }
  return files;
}
