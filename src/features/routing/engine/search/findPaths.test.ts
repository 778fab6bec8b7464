import FlatQueue from "flatqueue";

import { buildInMemory, createMemoryReader } from "@/test/support/routing/memoryBuild";
import { createRandomGrid } from "@/test/support/routing/randomGrid";
import { createSeededRandom } from "@/test/support/seededRandom";
import { buildRoadGraph } from "@/tools/data/routing/buildRoadGraph";

import { TRAVEL_MODES } from "../format/roadType";
import { createCostModel, FORBIDDEN } from "../graph/costModel";
import { TileGraph } from "../graph/TileGraph";
import { TileLoader } from "../graph/TileLoader";
import { QueryTask } from "../QueryTask";
import { createSearchWorkspace } from "./BidirectionalSearch";
import { findPaths } from "./findPaths";
import { snapToRoad } from "./snapToRoad";

/** Plain Dijkstra between two nodes of the untiled network. */
function findDijkstraCost(network, mode, fromNode, toNode) {
  const { getArcCost, getTurnCost } = createCostModel(network, mode);
  const queue = new FlatQueue<number>();
  const settledArcs = new Set();
  for (const arc of network.getArcsFrom(fromNode)) {
    if (getArcCost(arc) !== FORBIDDEN) queue.push(arc, getArcCost(arc));
  }
  while (queue.length > 0) {
    const cost = queue.peekValue();
    const arc = queue.pop();
    if (settledArcs.has(arc)) continue;
    settledArcs.add(arc);
    const node = network.getHead(arc);
    if (node === toNode) return cost;
    for (const nextArc of network.getArcsFrom(node)) {
      const costs = [getTurnCost(node, arc ^ 1, nextArc), getArcCost(nextArc)];
      if (!costs.includes(FORBIDDEN)) queue.push(nextArc, cost + costs[0] + costs[1]);
    }
  }
  return Infinity;
}

/** Routes between random nodes with both algorithms. Skips nodes that snapping moves away from. */
async function routeRandomPairs(seed, sideCount, spacingM, pairCount) {
  const grid = createRandomGrid(seed, sideCount, spacingM);
  const { network } = await buildRoadGraph(createMemoryReader(grid.elements));
  const build = await buildInMemory(grid.elements);
  const graph = new TileGraph(20_000);
  const workspace = createSearchWorkspace(graph);
  const random = createSeededRandom(seed);
  const getKey = ([lon, lat]) => `${Math.round(lon * 1e6)},${Math.round(lat * 1e6)}`;
  const nodeIdByKey = new Map(grid.nodes.map(({ id, lon, lat }) => [getKey([lon, lat]), id]));

  const results = [];
  for (let index = 0; index < pairCount; index++) {
    if (index % 5 === 0) graph.clear();
    const mode = TRAVEL_MODES[index % TRAVEL_MODES.length];
    const task = new QueryTask();
    const loader = new TileLoader(graph, build, task);
    const ends = [random(), random()].map((value) => Math.floor(value * network.nodeCount));
    const anchors = [];
    for (const [lon, lat] of ends.map((node) => network.getCoordinate(node))) {
      anchors.push((await snapToRoad(loader, { lat, lon }, mode, task, "stationaryOrigin")).at(-1));
    }
    const isAtNode = (end, i) =>
      getKey(anchors[i][0].coordinate) === getKey(network.getCoordinate(end));
    if (ends[0] === ends[1] || !ends.every(isAtNode)) continue;

    const query = { mode, origins: anchors[0], destinations: anchors[1], radiusFactor: 1 };
    const paths = await findPaths({ loader, workspace, task }, query, 3);
    const getNodeIds = ({ arcs, origin, destination }) => {
      const nodes = [graph.arcTails[arcs[0]], ...arcs.map((arc) => graph.getHead(arc))];
      return nodes
        .slice(origin.fraction > 0.5 ? 1 : 0, destination.fraction < 0.5 ? -1 : undefined)
        .map((node) => nodeIdByKey.get(getKey(graph.getCoordinate(node))));
    };
    results.push({
      mode,
      costRatio: paths[0]?.cost / findDijkstraCost(network, mode, ends[0], ends[1]),
      nodeIdLists: paths.map(getNodeIds),
    });
  }
  return { grid, results };
}

describe.each([1, 2, 3, 4, 5])("findPaths on a small random grid with seed %d", (seed) => {
  let grid, results;
  beforeAll(async () => ({ grid, results } = await routeRandomPairs(seed, 9, 70, 60)));
  const getVehiclePaths = () => results.flatMap((r) => (r.mode === "walk" ? [] : r.nodeIdLists));

  it("finds the cost that Dijkstra finds", () => {
    expect(results.length).toBeGreaterThan(40);
    for (const { costRatio } of results) expect(costRatio).toBeCloseTo(1, 4);
  });

  it("never travels against a one-way street", () => {
    const wrongWayMoves = grid.ways.flatMap(({ refs: [from, to], tags: { oneway } }) => {
      return { yes: [`,${to},${from},`], "-1": [`,${from},${to},`], no: [] }[oneway];
    });
    for (const nodeIds of getVehiclePaths()) {
      expect(wrongWayMoves.filter((move) => `,${nodeIds},`.includes(move))).toEqual([]);
    }
  });

  it("never follows a no_ restriction from end to end", () => {
    const forbiddenMoves = grid.restrictions.filter(({ kind }) => kind === "no");
    for (const nodeIds of getVehiclePaths()) {
      expect(forbiddenMoves.filter((move) => `,${nodeIds},`.includes(`,${move.nodeIds},`))).toEqual(
        [],
      );
    }
  });
});

it("findPaths stays near Dijkstra's cost where it uses the hierarchy", async () => {
  const { results } = await routeRandomPairs(6, 36, 200, 45);
  const costRatios = results.map(({ costRatio }) => costRatio);
  expect(costRatios.length).toBeGreaterThan(30);
  expect(Math.min(...costRatios)).toBeGreaterThan(0.9999);
  expect(Math.max(...costRatios)).toBeLessThan(1.1);
});
