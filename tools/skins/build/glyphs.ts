import { readFileSync } from "node:fs";
import { promisify } from "node:util";

import fontnik from "fontnik";

import { type FontFace, getFontPath } from "../fonts";
import type { OutputFiles } from "./CachedOutput";
import { COVERED_CODE_POINTS, FALLBACK_FACES } from "./glyphCoverage";
import { decodeGlyphRange, encodeGlyphRange, type GlyphMap } from "./glyphFormat";

export const GLYPH_PATH_TEMPLATE = "glyphs/{fontstack}/{range}.pbf";

const RANGE_SIZE = 256;
const RANGE_COUNT = 256;
/** The baseline, measured like `Glyph.top`, at which MapLibre centers capitals on their anchor. */
const BASELINE = -26;
const BASELINE_CODE_POINT = "H".charCodeAt(0);

const renderRange = promisify(fontnik.range);

/** Returns the runs of consecutive numbers in the sorted `codePoints`. */
function findRuns(codePoints: number[]): { start: number; end: number }[] {
  const runs: { start: number; end: number }[] = [];
  for (const codePoint of codePoints) {
    const lastRun = runs.at(-1);
    if (lastRun?.end === codePoint - 1) lastRun.end = codePoint;
    else runs.push({ start: codePoint, end: codePoint });
  }
  return runs;
}

/** Returns the baseline that fontnik gives `font`, which depends on the font's ascender. */
async function measureBaseline(font: Buffer, faceName: string): Promise<number> {
  const range = await renderRange({ font, start: BASELINE_CODE_POINT, end: BASELINE_CODE_POINT });
  const glyph = decodeGlyphRange(range).get(BASELINE_CODE_POINT);
  if (!glyph) throw new Error(`Font face "${faceName}" has no "H" to measure its baseline by`);
  return glyph.top - glyph.height;
}

/** Renders those of `codePoints` that `face` has, on `BASELINE`. */
async function renderGlyphs(face: FontFace, codePoints: number[]): Promise<GlyphMap> {
  const font = readFileSync(getFontPath(face));
  const ranges = await Promise.all(
    findRuns(codePoints).map((run) => renderRange({ font, ...run })),
  );
  const glyphs = new Map(ranges.flatMap((range) => [...decodeGlyphRange(range)]));
  const baselineOffset = BASELINE - (await measureBaseline(font, face.name));
  for (const glyph of glyphs.values()) glyph.top += baselineOffset;
  return glyphs;
}

async function renderFallbackGlyphs(): Promise<GlyphMap> {
  let glyphs: GlyphMap = new Map();
  for (const face of FALLBACK_FACES) {
    const missingCodePoints = COVERED_CODE_POINTS.filter((codePoint) => !glyphs.has(codePoint));
    glyphs = new Map([...glyphs, ...(await renderGlyphs(face, missingCodePoints))]);
  }
  return glyphs;
}

let fallbackGlyphs: Promise<GlyphMap> | undefined;

/**
 * Returns the glyph stack of `face`, completed from the fallback faces. It has all 256 ranges,
 * empty ones too, because MapLibre Native never draws a tile that needs a missing range.
 */
export async function createGlyphFiles(face: FontFace): Promise<OutputFiles> {
  fallbackGlyphs ??= renderFallbackGlyphs();
  const ownGlyphs = await renderGlyphs(face, COVERED_CODE_POINTS);
  const glyphs = [...new Map([...(await fallbackGlyphs), ...ownGlyphs])];

  const files: OutputFiles = {};
  for (let rangeIndex = 0; rangeIndex < RANGE_COUNT; rangeIndex++) {
    const range = `${rangeIndex * RANGE_SIZE}-${(rangeIndex + 1) * RANGE_SIZE - 1}`;
    const rangeGlyphs = glyphs
      .filter(([codePoint]) => Math.floor(codePoint / RANGE_SIZE) === rangeIndex)
      .map(([, glyph]) => glyph);
    const path = GLYPH_PATH_TEMPLATE.replace("{fontstack}", face.name).replace("{range}", range);
    files[path] = encodeGlyphRange(face.name, range, rangeGlyphs);
  }
  return files;
}
