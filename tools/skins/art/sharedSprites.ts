import type { SkinDesign, SpriteSources } from "../skin.types";
import { getPlaceSpriteName, PLACE_ICONS } from "./placeIcons";
import { BLANK_SPRITE_SIZE, createCenteredSvg, createSvg, drawStroke } from "./svg";

/** Returns a box that stretches around a label while its corners keep their shape. */
function drawLabelBox(color: string, borderColor: string, radius: number): string {
  const size = radius * 2 + 8;
  const bounds = `x="1" y="1" width="${size - 2}" height="${size - 2}" rx="${radius}"`;
  const box = `<rect ${bounds} fill="${color}" stroke="${borderColor}" stroke-width="1.5"/>`;
  return createSvg(size, size, box, `data-stretch-inset="${radius + 1}"`);
}

/** Returns the sprites that the shared label and overlay layers need, in the design's colors. */
export function createSharedSprites(design: SkinDesign): SpriteSources {
  const { street, oneWayColor } = design.labels;
  const { maneuver, routeColor, casingColor } = design.overlays;
  const placeSprites = PLACE_ICONS.map((icon) => [
    getPlaceSpriteName(icon.id),
    design.drawPlaceIcon(icon),
  ]);
  return {
    ...Object.fromEntries(placeSprites),
    blank: createSvg(BLANK_SPRITE_SIZE, BLANK_SPRITE_SIZE, ""),
    "one-way": createCenteredSvg(16, drawStroke("M-6 0H6M3-3 6 0 3 3", oneWayColor, 1.6)),
    "city-dot": createCenteredSvg(
      10,
      `<circle r="3" fill="${street.color}" stroke="${street.haloColor}" stroke-width="1.5"/>`,
    ),
    "road-shield": drawLabelBox(street.haloColor, street.color, 3),
    "route-label": drawLabelBox(street.haloColor, street.color, 6),
    "route-label-selected": drawLabelBox(routeColor, casingColor, 6),
    "maneuver-head": createCenteredSvg(
      32,
      `<path d="M0-12 10 2H-10Z" fill="${maneuver.color}" stroke="${maneuver.outlineColor}" stroke-width="2" stroke-linejoin="round"/>` +
        // Covers the outline where the shaft enters the head.
        `<rect x="-3" width="6" height="4" fill="${maneuver.color}"/>`,
    ),
  };
}
