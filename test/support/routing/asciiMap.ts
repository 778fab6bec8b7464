import type { LatLon } from "@/src/types/geo.types";
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, wrapDegrees } from "@/src/utils/geo/spherical";
import type { OsmElement, OsmMember, OsmTags } from "@/tools/data/osm/osm.types";

export const BERLIN = { lat: 52.5, lon: 13.4 };
export const LONDON = { lat: 51.5, lon: -0.1 };

export interface RestrictionSpec {
  from: string;
  /** One node name, or a list of way names. */
  via: string | string[];
  to: string;
  tags: OsmTags;
}

export interface AsciiMapSpec {
  /** Each letter or digit is a node; every other character is decoration. */
  drawing: string;
  /** A way's name lists its nodes. It is residential unless it has `highway` or `route`. */
  ways: Record<string, OsmTags>;
  nodes?: Record<string, OsmTags>;
  restrictions?: RestrictionSpec[];
  /** The width and height of one character. Default: 50. */
  cellSizeM?: number;
  /** The position of the drawing's top left corner. Default: `BERLIN`. */
  corner?: LatLon;
}

interface AsciiMap {
  elements: OsmElement[];
  positions: Record<string, LatLon>;
}

function parsePositions({ drawing, cellSizeM = 50, corner = BERLIN }: AsciiMapSpec) {
  const rows = drawing.split("\n").filter((row, index) => index > 0 || row.trim() !== "");
  const indent = Math.min(...rows.filter((row) => row.trim()).map((row) => row.search(/\S/)));
  const latStep = cellSizeM / METERS_PER_DEGREE;
  const lonStep = latStep / Math.cos(corner.lat * RADIANS_PER_DEGREE);

  const positions: Record<string, LatLon> = {};
  rows.forEach((row, rowIndex) => {
    for (const { 0: name, index } of row.matchAll(/[a-z0-9]/gi)) {
      const lon = wrapDegrees(corner.lon + (index - indent) * lonStep);
      positions[name] = { lat: corner.lat - rowIndex * latStep, lon };
    }
  });
  return positions;
}

export function parseAsciiMap(spec: AsciiMapSpec): AsciiMap {
  const { ways, nodes = {}, restrictions = [] } = spec;
  const positions = parsePositions(spec);
  const getNodeId = (name: string) => name.charCodeAt(0);
  const getWayId = (name: string) => Object.keys(ways).indexOf(name) + 1;
  const createWayMember = (role: string, name: string): OsmMember => {
    return { type: "way", role, ref: getWayId(name) };
  };

  const elements: OsmElement[] = [];
  for (const [name, position] of Object.entries(positions)) {
    elements.push({ type: "node", id: getNodeId(name), ...position, tags: nodes[name] });
  }
  for (const [name, wayTags] of Object.entries(ways)) {
    const tags = wayTags.route ? wayTags : { highway: "residential", ...wayTags };
    elements.push({ type: "way", id: getWayId(name), refs: [...name].map(getNodeId), tags });
  }
  restrictions.forEach(({ from, via, to, tags }, index) => {
    const viaMembers: OsmMember[] = Array.isArray(via)
      ? via.map((name) => createWayMember("via", name))
      : [{ type: "node", role: "via", ref: getNodeId(via) }];
    elements.push({
      type: "relation",
      id: index + 1,
      members: [createWayMember("from", from), ...viaMembers, createWayMember("to", to)],
      tags: { type: "restriction", ...tags },
    });
  });
  return { elements, positions };
}
