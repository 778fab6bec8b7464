import { clampChroma, converter, formatHex, interpolate } from "culori";

/** Maps a lowercase `#rrggbb` color to another. */
export type ColorTransform = (color: string) => string;

const toOklch = converter("oklch");

function parseOklch(color: string) {
  const parsed = toOklch(color);
  if (!parsed) throw new Error(`"${color}" is not a CSS color.`);
  return parsed;
}

export const keepColor: ColorTransform = (color) => color;

/** Blends from `from` (`ratio` 0) to `to` (`ratio` 1). */
export function mixColors(from: string, to: string, ratio: number): string {
  return formatHex(interpolate([from, to], "oklab")(ratio));
}

/** Replaces each color by the point of `stops` (for black first, for white last) at its lightness. */
export function createGradientMap(stops: string[]): ColorTransform {
  const gradient = interpolate(stops, "oklab");
  return (color) => formatHex(gradient(parseOklch(color).l));
}

interface ColorAdjustment {
  /** The OKLCH lightness (0 to 1) that black and white map to. A descending range inverts. */
  lightnessRange?: [number, number];
  chromaScale?: number;
  hueShiftDegrees?: number;
  /** Blended in last, by `ratio`. */
  tint?: { color: string; ratio: number };
}

export function createColorAdjustment(adjustment: ColorAdjustment): ColorTransform {
  const { lightnessRange: [black, white] = [0, 1], chromaScale = 1 } = adjustment;
  const { hueShiftDegrees = 0, tint } = adjustment;
  return (color) => {
    const { l, c, h = 0 } = parseOklch(color);
    const adjusted = formatHex(
      clampChroma(
        {
          mode: "oklch",
          l: black + l * (white - black),
          c: c * chromaScale,
          h: h + hueShiftDegrees,
        },
        "oklch",
      ),
    );
    return tint ? mixColors(adjusted, tint.color, tint.ratio) : adjusted;
  };
}

/** Maps the `#rrggbb` keys of `replacements` exactly, and every other color with `fallback`. */
export function createColorReplacement(
  replacements: Record<string, string>,
  fallback: ColorTransform = keepColor,
): ColorTransform {
  return (color) => replacements[color] ?? fallback(color);
}

/** Applies `transform` to a hex color of 3, 4, 6 or 8 digits, and keeps its alpha. */
export function transformHexColor(color: string, transform: ColorTransform): string {
  const digits = color.slice(1).toLowerCase();
  const fullDigits = digits.length <= 4 ? digits.replace(/./g, "$&$&") : digits;
  return transform(`#${fullDigits.slice(0, 6)}`) + fullDigits.slice(6);
}

const SVG_COLOR_PATTERN = /(?<=(?:fill|stroke|stop-color|flood-color)=")#[0-9a-f]{3,8}(?=")/gi;

export function recolorSvg(svg: string, transform: ColorTransform): string {
  return svg.replace(SVG_COLOR_PATTERN, (color) => transformHexColor(color, transform));
}
