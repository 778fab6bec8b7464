import type { LatLon } from "@/src/types/geo.types";
import { offsetPosition } from "@/src/utils/geo/spherical";
import type { OsmElement, OsmNode, OsmWay } from "@/tools/data/osm/osm.types";

import { createSeededRandom } from "../seededRandom";

/** A corner of four tiles at every routing zoom, so that each grid spans several tiles. */
const GRID_CENTER: LatLon = { lat: 0, lon: 0 };
const HIGHWAYS = ["primary", "tertiary", "residential", "residential", "residential", "service"];

interface RandomGrid {
  elements: OsmElement[];
  nodes: OsmNode[];
  /** Each way joins two neighboring nodes. */
  ways: OsmWay[];
  /** The node IDs along the from, via and to ways of each restriction. */
  restrictions: { kind: "no" | "only"; nodeIds: number[] }[];
}

/** Returns a jittered street grid with gaps, one-way streets and overlapping restrictions. */
export function createRandomGrid(seed: number, sideCount: number, spacingM: number): RandomGrid {
  const random = createSeededRandom(seed);
  const pickItem = <Item>(items: Item[]) => items[Math.floor(random() * items.length)];
  const getOffsetM = (index: number) => (index - sideCount / 2 + random() * 0.6) * spacingM;

  const nodes = Array.from({ length: sideCount ** 2 }, (_, id): OsmNode => {
    const rowStart = offsetPosition(GRID_CENTER, 0, getOffsetM(Math.floor(id / sideCount)));
    return { type: "node", id, ...offsetPosition(rowStart, 90, getOffsetM(id % sideCount)) };
  });

  const ways: OsmWay[] = [];
  const waysByNode = nodes.map((): OsmWay[] => []);
  for (const { id } of nodes) {
    const neighborIds = (id + 1) % sideCount === 0 ? [id + sideCount] : [id + 1, id + sideCount];
    for (const neighborId of neighborIds) {
      if (neighborId >= nodes.length || random() < 0.08) continue;
      const oneway = pickItem(["yes", "-1", ...Array<string>(10).fill("no")]);
      const tags = { highway: pickItem(HIGHWAYS), oneway };
      const way: OsmWay = { type: "way", id: ways.length, refs: [id, neighborId], tags };
      ways.push(way);
      for (const nodeId of way.refs) waysByNode[nodeId].push(way);
    }
  }

  const elements: OsmElement[] = [...nodes, ...ways];
  const restrictions: RandomGrid["restrictions"] = [];
  for (let id = 0; id < nodes.length / 3; id++) {
    const wayCount = pickItem([2, 2, 3, 3, 4]);
    const nodeIds = [pickItem(nodes).id];
    const wayIds: number[] = [];
    while (wayIds.length < wayCount) {
      const lastId = nodeIds[nodeIds.length - 1];
      const getOtherId = ({ refs }: OsmWay) => refs[0] + refs[1] - lastId;
      const way = pickItem(
        waysByNode[lastId].filter((next) => !nodeIds.includes(getOtherId(next))),
      );
      if (!way) break;
      wayIds.push(way.id);
      nodeIds.push(getOtherId(way));
    }
    if (wayIds.length < wayCount) continue;

    const kind = random() < 0.15 ? "only" : "no";
    const [from, ...rest] = wayIds.map((ref) => ({ type: "way" as const, ref }));
    const via = wayCount === 2 ? [{ type: "node" as const, ref: nodeIds[1] }] : rest.slice(0, -1);
    const members = [
      { ...from, role: "from" },
      ...via.map((member) => ({ ...member, role: "via" })),
      { ...rest[rest.length - 1], role: "to" },
    ];
    const tags = { type: "restriction", restriction: `${kind}_straight_on` };
    elements.push({ type: "relation", id, members, tags });
    restrictions.push({ kind, nodeIds });
  }
  return { elements, nodes, ways, restrictions };
}
