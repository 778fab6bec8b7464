import type { VoxelPalette } from "./palette";
import { drawPlaceBitmap } from "../../art/placeBitmaps";
import type { PlaceGroup, PlaceIcon } from "../../art/placeIcons";
import { createCenteredSvg, createSvg } from "../../art/svg";
import { mixColors } from "../../colors";
import type { SpriteSources } from "../../skin.types";

/** Blocks are drawn on a grid of this size, then scaled to `blockSize`. */
const GRID_SIZE = 8;
const BLOCKS_PER_SIDE = 4;
/** How much lighter (positive) or darker each block of a texture is, row by row. */
const BLOCK_SHADES = [0, 2, -1, 1, -2, 0, 1, -1, 1, -1, 0, 2, -1, 1, -2, 0];

const CRATE_COLORS: Record<PlaceGroup, string> = {
  food: "#ffc478",
  shopping: "#ffc2dc",
  money: "#b8ec9a",
  transport: "#a8dcff",
  landmark: "#ffea55",
  nature: "#b8ec9a",
  health: "#ffffff",
  lodging: "#d9c6ff",
  service: "#dcdcd6",
};
const CRATE_INK = "#2a1400";

function shadeColor(color: string, amount: number): string {
  return mixColors(color, amount > 0 ? "#ffffff" : "#000000", Math.abs(amount));
}

interface BlockTexture {
  color: string;
  /** The strength of the bevel, from 0 to 1. */
  relief: number;
  windowColor?: string;
  blockSize?: number;
  /** A line pattern is one row. */
  rowCount?: number;
}

function drawBlocks({
  color,
  relief,
  windowColor,
  blockSize = GRID_SIZE,
  rowCount = BLOCKS_PER_SIDE,
}: BlockTexture): string {
  const blocks = BLOCK_SHADES.slice(0, rowCount * BLOCKS_PER_SIDE).map((shade, index) => {
    const [column, row] = [index % BLOCKS_PER_SIDE, Math.floor(index / BLOCKS_PER_SIDE)];
    const face = shadeColor(color, shade * 0.035);
    const hasWindow = windowColor && (column + row) % 2 === 0;
    return (
      `<g transform="scale(${blockSize / GRID_SIZE}) translate(${column * GRID_SIZE} ${row * GRID_SIZE})">` +
      `<path d="M0 0H8V8H0Z" fill="${shadeColor(face, -relief * 0.3)}"/>` +
      `<path d="M0 0H7V7H0Z" fill="${shadeColor(face, relief * 0.35)}"/>` +
      `<path d="M1 1H7V7H1Z" fill="${face}"/>` +
      (hasWindow ? `<path d="M2 2H6V6H2Z" fill="${windowColor}"/>` : "") +
      "</g>"
    );
  });
  return createSvg(BLOCKS_PER_SIDE * blockSize, rowCount * blockSize, blocks.join(""));
}

/** A block with the icon on its front face. */
export function drawPlaceIcon(icon: PlaceIcon): string {
  const face = CRATE_COLORS[icon.group];
  return createCenteredSvg(
    30,
    `<path d="M-12-8-7-13H12V7L7 12H-12Z" fill="${shadeColor(face, -0.25)}" stroke="${CRATE_INK}" stroke-width="2.5"/>` +
      `<path d="M-11.5-8-7-12.5H11.5L7-8Z" fill="${shadeColor(face, 0.5)}"/>` +
      `<path d="M-11.5-8H7.5V11.5H-11.5Z" fill="${face}"/>` +
      `<g transform="translate(-2 2)">${drawPlaceBitmap(icon, CRATE_INK, 2)}</g>`,
  );
}

export function drawSprites(palette: VoxelPalette): SpriteSources {
  const drawGround = (color: string) => drawBlocks({ color, relief: 0.35 });
  const drawSolid = (color: string) => drawBlocks({ color, relief: 1, blockSize: 12 });
  const drawWall = (color: string) => drawBlocks({ color, relief: 1, windowColor: palette.window });
  return {
    paving: drawBlocks({ color: palette.road, relief: 0.35, rowCount: 1 }),
    sand: drawGround(palette.sand),
    field: drawGround(palette.field),
    town: drawGround(palette.town),
    pier: drawBlocks({ color: palette.plank, relief: 1, rowCount: 1 }),
    dirt: drawBlocks({ color: palette.dirt, relief: 1 }),
    lawn: drawSolid(palette.lawn),
    leaves: drawSolid(palette.leaves),
    "wall-wood": drawWall(palette.woodWall),
    "wall-stone": drawWall(palette.stoneWall),
    "wall-plaster": drawWall(palette.plasterWall),
    "roof-brick": drawSolid(palette.brickRoof),
    "roof-slate": drawSolid(palette.slateRoof),
    "roof-teal": drawSolid(palette.tealRoof),
    "roof-straw": drawSolid(palette.strawRoof),
  };
}
