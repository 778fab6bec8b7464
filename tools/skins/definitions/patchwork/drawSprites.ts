import type { PatchworkPalette } from "./palette";
import type { PlaceGroup, PlaceIcon } from "../../art/placeIcons";
import { createCenteredSvg, createSvg, drawStroke } from "../../art/svg";
import { mixColors } from "../../colors";
import type { SpriteSources } from "../../skin.types";

const BUTTON_ROLES: Record<PlaceGroup, keyof PatchworkPalette> = {
  food: "mustard",
  shopping: "coral",
  money: "felt",
  transport: "teal",
  landmark: "coral",
  nature: "felt",
  health: "ribbon",
  lodging: "lilac",
  service: "teal",
};

const BUTTON_INK = "#33221a";

function drawStitches(path: string, color: string, width = 1.2): string {
  return drawStroke(path, color, width, `stroke-dasharray="${width * 2} ${width * 2.2}"`);
}

function drawFabric(size: number, color: string, print: string): string {
  return createSvg(size, size, `<rect width="${size}" height="${size}" fill="${color}"/>${print}`);
}

function drawButton(radius: number, color: string): string {
  const rimColor = mixColors(color, "#000000", 0.25);
  return (
    `<circle cx="1" cy="2" r="${radius}" fill="#0004"/>` +
    `<circle r="${radius}" fill="${color}" stroke="${rimColor}"/>` +
    `<circle r="${radius * 0.8}" fill="none" stroke="${rimColor}" stroke-opacity="0.6"/>`
  );
}

export function drawPlaceIcon({ group, path }: PlaceIcon, palette: PatchworkPalette): string {
  const color = mixColors(palette[BUTTON_ROLES[group]], "#ffffff", 0.6);
  return createCenteredSvg(30, drawButton(12, color) + drawStroke(path, BUTTON_INK, 1.4));
}

function drawFillPatterns(palette: PatchworkPalette): SpriteSources {
  const { thread } = palette;
  const printStyle = `fill="${thread}" fill-opacity="0.6"`;
  const twill = Array.from({ length: 24 }, (_, index) => `M${index * 4 - 48} 48l48-48`).join("");
  const createArcsPath = (x: number, y: number) =>
    `M${x} ${y}a14 14 0 0 1 28 0M${x + 7} ${y}a7 7 0 0 1 14 0`;
  return {
    linen: drawFabric(8, palette.linen, drawStroke("M1 2H3M5 6H7M6 1V3M2 5V7", palette.weave, 0.7)),
    denim: drawFabric(48, palette.denim, drawStroke(twill, palette.twill, 1.2)),
    sashiko: createSvg(
      96,
      96,
      drawStitches(createArcsPath(8, 28) + createArcsPath(56, 76), thread),
    ),
    gingham: drawFabric(
      12,
      palette.felt,
      `<g fill="${palette.gingham}" fill-opacity="0.45"><path d="M0 0H6V12H0Z"/><path d="M0 0H12V6H0Z"/></g>`,
    ),
    corduroy: drawFabric(4, palette.field, `<path d="M0 0H1V4H0Z" fill="${palette.weave}"/>`),
    "patch-dots": drawFabric(
      8,
      palette.coral,
      `<g ${printStyle}><circle cx="2" cy="2" r="1.1"/><circle cx="6" cy="6" r="1.1"/></g>`,
    ),
    "patch-stripes": drawFabric(6, palette.mustard, `<path d="M0 0H2V6H0Z" ${printStyle}/>`),
    "patch-plaid": drawFabric(8, palette.teal, `<path d="M3 0H4V8H3ZM0 3H8V4H0Z" ${printStyle}/>`),
    "patch-plain": drawFabric(4, palette.lilac, ""),
    fog: drawFabric(
      56,
      palette.wadding,
      drawStroke("M0 0 56 56M56 0 0 56", palette.weave, 9, 'stroke-opacity="0.25"') +
        drawStitches("M0 0 56 56M56 0 0 56", palette.ribbonEdge) +
        `<circle cx="28" cy="28" r="3" fill="${palette.ribbonEdge}"/>`,
    ),
  };
}

function drawLinePatternsAndIcons(palette: PatchworkPalette): SpriteSources {
  const { thread, yarn, yarnTwist, yarnCasing } = palette;
  const puck = `<circle r="24" fill="${yarnCasing}"/>${drawButton(21, palette.button)}`;
  return {
    tape: createSvg(
      20,
      10,
      `<rect width="20" height="10" fill="${palette.tape}"/><path d="M2 0V5M6 0V2.5M10 0V2.5M14 0V2.5M18 0V2.5" stroke="${palette.darkThread}" stroke-width="0.6"/>`,
    ),
    yarn: createSvg(
      10,
      12,
      `<rect width="10" height="12" fill="${yarn}"/>` +
        drawStroke("M-11 12Q-3 10 1 0M-1 12Q7 10 11 0M9 12Q17 10 21 0", yarnTwist, 1.6) +
        drawStroke("M2 7Q4 5 5 2.5", mixColors(yarn, "#ffffff", 0.45), 1.2),
    ),
    tree: createCenteredSvg(
      30,
      `<path d="M-1.5 4H1.5V13H-1.5Z" fill="${palette.darkThread}"/>` +
        `<circle cx="1" cy="-1.5" r="10" fill="#0003"/>` +
        `<circle cy="-3" r="10" fill="${mixColors(palette.gingham, "#000000", 0.2)}"/>` +
        drawStitches("M-7.5-3A7.5 7.5 0 1 0 7.5-3A7.5 7.5 0 1 0-7.5-3", thread, 1) +
        `<circle cy="-3" r="2.4" fill="${palette.coral}"/>`,
    ),
    "label-background": createSvg(
      40,
      32,
      `<rect x="1" y="2" width="39" height="30" rx="2" fill="#0003"/><rect width="39" height="30" rx="2" fill="${palette.tag}"/>` +
        `<rect x="3.5" y="3.5" width="32" height="23" fill="none" stroke="${palette.tagText}"/>`,
      'data-stretch-inset="8"',
    ),
    puck: createCenteredSvg(
      52,
      `${puck}<path d="M0-13 10 11 0 5.5-10 11Z" fill="${thread}" stroke="${thread}" stroke-linejoin="round"/>`,
    ),
    "puck-idle": createCenteredSvg(
      52,
      puck +
        drawStroke("M-6-6h.1M6-6h.1M-6 6h.1M6 6h.1", BUTTON_INK, 6) +
        drawStroke("M-6-6 6 6M6-6-6 6", thread, 2.6),
    ),
    destination: createCenteredSvg(
      84,
      drawStroke("M0 0 17-13", "#0004", 2.5) +
        drawStroke("M0 0 4-24", BUTTON_INK, 4) +
        drawStroke("M0 0 4-24", "#e6e9ee", 2) +
        `<circle cx="5" cy="-29" r="10" fill="${yarn}" stroke="${yarnCasing}" stroke-width="2.5"/>` +
        `<circle cx="2" cy="-32" r="2.6" fill="#fffa"/>`,
    ),
  };
}

export function drawSprites(palette: PatchworkPalette): SpriteSources {
  return { ...drawFillPatterns(palette), ...drawLinePatternsAndIcons(palette) };
}
