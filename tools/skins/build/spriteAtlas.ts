import { renderAsync } from "@resvg/resvg-js";
import potpack from "potpack";

import { createSvg } from "../art/svg";
import type { SpriteSources } from "../skin.types";
import type { OutputFiles } from "./CachedOutput";

const PIXEL_RATIOS = [1, 2];
const SPRITE_PADDING = 1;
const STRETCH_INSET_PATTERN = /data-stretch-inset="([\d.]+)"/;

export async function renderSvg(svg: string, pixelRatio: number) {
  const image = await renderAsync(svg, {
    fitTo: { mode: "zoom", value: pixelRatio },
    font: { loadSystemFonts: false },
  });
  return { width: image.width, height: image.height, png: image.asPng() };
}

/** Returns the sprite index fields that keep a border of `inset` pixels from stretching. */
function describeStretch(width: number, height: number, inset: number) {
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
      return { name, svg, ...image, w, h, x: 0, y: 0 };
    }),
  );
  const atlasSize = potpack(sprites);

  const imageElements = sprites.map(({ x, y, width, height, png }) => {
    const bounds = `x="${x}" y="${y}" width="${width}" height="${height}"`;
    const href = `data:image/png;base64,${png.toString("base64")}`;
    return `<image ${bounds} image-rendering="optimizeSpeed" href="${href}"/>`;
  });
  const { png } = await renderSvg(createSvg(atlasSize.w, atlasSize.h, imageElements.join("")), 1);

  const indexEntries = sprites.map(({ name, svg, x, y, width, height }) => {
    const inset = STRETCH_INSET_PATTERN.exec(svg)?.[1];
    const stretch = inset && describeStretch(width, height, Number(inset) * pixelRatio);
    return [name, { x, y, width, height, pixelRatio, ...(stretch || {}) }];
  });
  return { png, index: JSON.stringify(Object.fromEntries(indexEntries)) };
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
