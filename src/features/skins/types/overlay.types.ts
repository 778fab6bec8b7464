/**
 * The GeoJSON sources that every style declares empty and the app fills, bottom first.
 *
 * - `fog`: polygons with `opacity` (0 to 1), and boundary LineStrings
 * - `track`: LineStrings of a recorded day
 * - `alternatives`: LineStrings with `routeIndex`
 * - `route`: one LineString
 * - `travelled`: LineStrings that dim the part of `route` behind the user
 * - `maneuver`: a LineString through the next turn, and a Point with `bearing` for its arrowhead
 * - `routeLabels`: Points with `label`, `routeIndex` and `isSelected`
 * - `results`: Points with `placeId` and `name`
 * - `pin`: one Point, the selected place or the destination
 * - `puck`: one Point, with `heading` when it is known
 */
export const OVERLAY_IDS = [
  "fog",
  "track",
  "alternatives",
  "route",
  "travelled",
  "maneuver",
  "routeLabels",
  "results",
  "pin",
  "puck",
] as const;

export type OverlayId = (typeof OVERLAY_IDS)[number];
