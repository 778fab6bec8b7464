import { RouteError } from "@/src/services/routeError";
import type { MapDataBuild } from "@/src/services/types/mapData.types";
import type { Route, RouteRequest } from "@/src/services/types/router.types";

import { TileGraph } from "./graph/TileGraph";
import { GraphFullError, TileLoader } from "./graph/TileLoader";
import { createSteps } from "./guidance/createSteps";
import { tracePath } from "./guidance/tracePath";
import type { QueryTask } from "./QueryTask";
import { createSearchWorkspace, type SearchWorkspace } from "./search/BidirectionalSearch";
import { findPaths, type SearchContext } from "./search/findPaths";
import type { Path } from "./search/search.types";
import { snapToRoad } from "./search/snapToRoad";
import { getInitialTiles } from "./search/tileSelection";

export type RouteContent = Omit<Route, "id" | "request" | "fetchedAt">;

/** The second attempt searches local roads farther from both ends. */
const RADIUS_FACTORS = [1, 4];
/** The cache grows once, when a single route does not fit, as across the largest cities. */
const CACHE_GROWTH_FACTOR = 4;

/** A search from a fragment ends as soon as it has exhausted it, so a failed attempt is cheap. */
async function findRequestPaths(
  context: SearchContext,
  request: RouteRequest,
  maxPathCount: number,
): Promise<Path[]> {
  const { loader, task } = context;
  const { origin, destination, mode } = request;
  await loader.loadTiles(getInitialTiles(request));
  const destinationSnaps = await snapToRoad(loader, destination, mode, task, "destination");

  const isMoving = origin.headingDegrees !== undefined;
  const originEnd = isMoving ? "movingOrigin" : "stationaryOrigin";
  // Walkers turn back freely. Others do only when the road ahead leads nowhere.
  const followsHeading = isMoving && mode !== "walk";
  const position = { lat: origin.lat, lon: origin.lon };
  for (const start of followsHeading ? [origin, position] : [position]) {
    const originSnaps = await snapToRoad(loader, start, mode, task, originEnd);
    const queries = originSnaps.flatMap((origins) =>
      destinationSnaps.flatMap((destinations) =>
        RADIUS_FACTORS.map((radiusFactor) => ({ mode, origins, destinations, radiusFactor })),
      ),
    );
    for (const query of queries) {
      const paths = await findPaths(context, query, maxPathCount);
      if (paths.length > 0) return paths;
    }
  }
  throw loader.hasUnreachableTiles
    ? new RouteError("noConnection", "routing tiles between the two ends are unreachable")
    : new RouteError("noRoute", `no route for mode "${mode}" connects the two ends`);
}

/**
 * Routes on one build at a time, and keeps that build's decoded tiles between queries. A full cache
 * is emptied as a whole, because its tiles are linked into one graph.
 */
export class BuildRouter {
  private readonly maxEdgeCapacity: number;
  private graph: TileGraph;
  private workspace: SearchWorkspace;
  private buildId: string | undefined;

  constructor(edgeCapacity: number) {
    this.maxEdgeCapacity = edgeCapacity * CACHE_GROWTH_FACTOR;
    this.graph = new TileGraph(edgeCapacity);
    this.workspace = createSearchWorkspace(this.graph);
  }

  async findRoutes(
    build: MapDataBuild,
    request: RouteRequest,
    maxRouteCount: number,
    task: QueryTask,
  ): Promise<RouteContent[]> {
    const { graph, workspace } = this;
    if (build.buildId !== this.buildId) graph.clear();
    this.buildId = build.buildId;
    const hasEarlierTiles = graph.edgeCount > 0;

    let paths: Path[];
    try {
      const context = { loader: new TileLoader(graph, build, task), workspace, task };
      paths = await findRequestPaths(context, request, maxRouteCount);
    } catch (error) {
      if (!(error instanceof GraphFullError)) throw error;
      graph.clear();
      if (!hasEarlierTiles) this.growCache();
      return this.findRoutes(build, request, maxRouteCount, task);
    }

    const routes: RouteContent[] = [];
    for (const path of paths) {
      const { geometry, legs } = await tracePath(graph, path, request.mode, task);
      const steps = await createSteps({ graph, request, geometry, legs }, task);
      routes.push({
        geometry,
        distanceM: steps.reduce((sum, step) => sum + step.distanceM, 0),
        durationS: steps.reduce((sum, step) => sum + step.durationS, 0),
        steps,
        streetNames: legs
          .filter(({ name }, index) => name !== legs[index - 1]?.name)
          .map(({ pointIndex, name }) => ({ pointIndex, name })),
      });
    }
    return routes;
  }

  private growCache(): void {
    if (this.graph.edgeLengths.length === this.maxEdgeCapacity) {
      throw new RouteError("tooFar", `the route needs more than ${this.maxEdgeCapacity} edges`);
    }
    this.graph = new TileGraph(this.maxEdgeCapacity);
    this.workspace = createSearchWorkspace(this.graph);
  }
}
