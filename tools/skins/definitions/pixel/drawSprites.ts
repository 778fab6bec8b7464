import type { PixelPalette } from "./palette";
import { drawPlaceBitmap } from "../../art/placeBitmaps";
import type { PlaceGroup, PlaceIcon } from "../../art/placeIcons";
import { createCenteredSvg, createSvg } from "../../art/svg";
import type { SpriteSources } from "../../skin.types";

const SIGN_ROLES: Record<PlaceGroup, keyof PixelPalette> = {
  food: "brownSign",
  shopping: "violetSign",
  money: "greenSign",
  transport: "blueSign",
  landmark: "violetSign",
  nature: "greenSign",
  health: "redSign",
  lodging: "blueSign",
  service: "blueSign",
};

function drawSquare(size: number, color: string): string {
  return createSvg(size, size, `<rect width="${size}" height="${size}" fill="${color}"/>`);
}

/** A sign with notched corners. */
export function drawPlaceIcon(icon: PlaceIcon, palette: PixelPalette): string {
  return createCenteredSvg(
    26,
    `<path d="M-11-13H11V-11H13V11H11V13H-11V11H-13V-11H-11Z" fill="${palette.ink}"/>` +
      `<rect x="-11" y="-11" width="22" height="22" fill="${palette.paper}"/>` +
      drawPlaceBitmap(icon, palette[SIGN_ROLES[icon.group]], 2),
  );
}

/** Returns the squares that are stamped upright along lines to give them stepped edges. */
export function drawSprites(palette: PixelPalette): SpriteSources {
  return {
    "road-edge": drawSquare(12, palette.roadEdge),
    road: drawSquare(8, palette.road),
    shallows: drawSquare(22, palette.shallows),
    surf: drawSquare(14, palette.surf),
    shore: drawSquare(9, palette.sand),
    "route-edge": drawSquare(17, palette.routeEdge),
    "route-fill": drawSquare(10, palette.route),
    "route-dot": drawSquare(4, palette.routeDot),
  };
}
