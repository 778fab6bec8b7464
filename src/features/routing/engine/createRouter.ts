import { MapDataError } from "@/src/api/mapDataError";
import { RouteError } from "@/src/services/routeError";
import type { Clock } from "@/src/services/types/device.types";
import type { MapDataSource } from "@/src/services/types/mapData.types";
import type { Route, Router, RouteRequest } from "@/src/services/types/router.types";
import { getDistanceM } from "@/src/utils/geo/spherical";
import { createSerialQueue } from "@/src/utils/serialQueue";

import { BuildRouter, type RouteContent } from "./BuildRouter";
import { MODE_PROFILES } from "./graph/modeProfiles";
import { QueryTask } from "./QueryTask";

const TIMEOUT_MS = 10_000;
const MAX_ROUTE_COUNT = 3;
/** With the search's labels, a full cache takes about 50 MB. */
const DEFAULT_EDGE_CAPACITY = 500_000;

interface RouterDependencies {
  mapData: MapDataSource;
  clock: Clock;
  /** The number of edge records that the tile cache holds at first. */
  edgeCapacity?: number;
}

function assertWithinRange({ origin, destination, mode }: RouteRequest): void {
  const { maxDistanceM } = MODE_PROFILES[mode];
  const distanceM = Math.round(getDistanceM(origin, destination));
  if (distanceM > maxDistanceM) {
    const message = `distance ${distanceM} m exceeds the ${maxDistanceM} m limit of mode "${mode}"`;
    throw new RouteError("tooFar", message);
  }
}

function toRouteError(error: unknown): unknown {
  if (!(error instanceof MapDataError)) return error;
  const code = error.code === "unreachable" ? "noConnection" : "invalidMapData";
  return new RouteError(code, error.message, { cause: error });
}

function isBuildSpecificError(error: unknown): boolean {
  return (
    error instanceof RouteError &&
    ["noConnection", "outsideMapData", "invalidMapData"].includes(error.code)
  );
}

/** Creates the on-device router. It runs one query at a time: a newer one cancels the older one. */
export function createRouter(dependencies: RouterDependencies): Router {
  const { mapData, clock, edgeCapacity = DEFAULT_EDGE_CAPACITY } = dependencies;
  let buildRouter: BuildRouter | undefined;
  let latestTask: QueryTask | undefined;
  const enqueueTask = createSerialQueue();
  let routeCount = 0;

  /** Routes on the first build that has the tiles. Reports the error of the preferred build. */
  async function routeOnAnyBuild(request: RouteRequest, maxRouteCount: number, task: QueryTask) {
    task.throwIfAborted();
    assertWithinRange(request);
    let firstError: unknown;
    for (const build of await task.raceWithAbort(mapData.getBuilds())) {
      try {
        buildRouter ??= new BuildRouter(edgeCapacity);
        return await buildRouter.findRoutes(build, request, maxRouteCount, task);
      } catch (error) {
        if (!isBuildSpecificError(toRouteError(error))) throw error;
        firstError ??= error;
      }
    }
    throw firstError;
  }

  function completeRoutes(request: RouteRequest, contents: RouteContent[]): Route[] {
    const fetchedAt = clock.getTime();
    return contents.map((content) => {
      return { id: `${fetchedAt}-${routeCount++}`, request, ...content, fetchedAt };
    });
  }

  return {
    async findRoutes(request, { signal, maxRouteCount = MAX_ROUTE_COUNT } = {}) {
      latestTask?.abort(new RouteError("cancelled", "a newer request replaced this one"));
      const task = new QueryTask();
      latestTask = task;

      const cancelTask = () => task.abort(new RouteError("cancelled", "the request was cancelled"));
      if (signal?.aborted) cancelTask();
      signal?.addEventListener("abort", cancelTask);
      const timeoutId = setTimeout(() => {
        task.abort(new RouteError("timeout", `no route was found within ${TIMEOUT_MS} ms`));
      }, TIMEOUT_MS);

      // The older query shares the tile cache, so this one starts when that one has stopped.
      const run = enqueueTask(() => routeOnAnyBuild(request, maxRouteCount, task));
      try {
        return completeRoutes(request, await task.raceWithAbort(run));
      } catch (error) {
        throw toRouteError(error);
      } finally {
        clearTimeout(timeoutId);
        signal?.removeEventListener("abort", cancelTask);
      }
    },
  };
}
