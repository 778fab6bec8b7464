import { readFileSync } from "node:fs";

import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";

import { type FontFace, getFontPath } from "../fonts";
import type { SkinDefinition } from "../skin.types";
import type { CachedOutput } from "./CachedOutput";
import { FALLBACK_FACES } from "./glyphCoverage";
import { createGlyphFiles } from "./glyphs";
import { getControlFontPath, getLookPaths } from "./lookPaths";
import type { ResolvedLook } from "./resolveLooks";
import { createSpriteFiles, renderPng } from "./spriteAtlas";

const OVERLAY_PIXEL_RATIO = 2;

/** Reads the code and data behind a step, so that a change to them invalidates its cache entry. */
export function readModules(...moduleNames: string[]): Buffer[] {
  return moduleNames.map((moduleName) => readFileSync(require.resolve(moduleName)));
}

async function writeFont(output: CachedOutput, directory: string, face: FontFace): Promise<void> {
  const fontFiles = [face, ...FALLBACK_FACES].map((each) => readFileSync(getFontPath(each)));
  const modules = readModules(
    "./glyphs",
    "./glyphCoverage",
    "./glyphFormat",
    "fontnik/package.json",
  );
  output.writeFiles(directory, { [getControlFontPath(face.name)]: fontFiles[0] });
  await output.writeCachedFiles(directory, [face.name, ...fontFiles, ...modules], () =>
    createGlyphFiles(face),
  );
}

/** Writes the font file and the glyph stack of every face that `skins` use. */
export async function writeFonts(
  output: CachedOutput,
  directory: string,
  skins: readonly SkinDefinition[],
): Promise<void> {
  const faces = skins.flatMap(({ fonts }) => [fonts.display.face, fonts.body.face]);
  const uniqueFaces = [...new Map(faces.map((face) => [face.name, face])).values()];
  await Promise.all(uniqueFaces.map((face) => writeFont(output, directory, face)));
}

/** Writes the style, the sprite atlases and the overlay image of `look`. */
export function writeLook(
  output: CachedOutput,
  directory: string,
  look: ResolvedLook,
  style: StyleSpecification,
): Promise<void> {
  const { metadata, sprites, overlaySvg } = look;
  const paths = getLookPaths(metadata);
  const modules = readModules("./spriteAtlas", "@resvg/resvg-js/package.json");
  const inputs = [JSON.stringify([paths, sprites, overlaySvg, OVERLAY_PIXEL_RATIO]), ...modules];

  output.writeFiles(directory, { [paths.style]: JSON.stringify(style) });
  return output.writeCachedFiles(directory, inputs, async () => {
    const files = await createSpriteFiles(paths.spriteBase, sprites);
    if (overlaySvg) files[paths.overlay] = await renderPng(overlaySvg, OVERLAY_PIXEL_RATIO);
    return files;
  });
}
