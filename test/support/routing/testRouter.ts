import { createRouter } from "@/src/features/routing/engine/createRouter";
import type { MapDataBuild } from "@/src/services/types/mapData.types";
import type { Route, Router, TravelMode } from "@/src/services/types/router.types";
import { getDistanceM, toLatLon } from "@/src/utils/geo/spherical";

import { parseAsciiMap, type AsciiMapSpec } from "./asciiMap";
import { buildInMemory } from "./memoryBuild";

export function createTestRouter(builds: MapDataBuild[], edgeCapacity = 20_000): Router {
  const mapData = { getBuilds: async () => builds };
  return createRouter({ mapData, clock: { getTime: () => 0 }, edgeCapacity });
}

/** Builds an ASCII map and returns functions that route between its named nodes. */
export async function loadAsciiMap(spec: AsciiMapSpec) {
  const { elements, positions } = parseAsciiMap(spec);
  const build = await buildInMemory(elements);
  const router = createTestRouter([build]);

  function createRequest(from: string, to: string, mode: TravelMode = "drive", heading?: number) {
    const origin = { ...positions[from], headingDegrees: heading };
    return { origin, destination: positions[to], mode };
  }
  type RequestParameters = Parameters<typeof createRequest>;

  /** Returns the name of the node at each point of the geometry, or "?" where there is none. */
  function getNodeNames({ geometry }: Route): string {
    const names = geometry.map((coordinate) => {
      return Object.keys(positions).find((name) => {
        return getDistanceM(positions[name], toLatLon(coordinate)) < 1;
      });
    });
    return names.map((name) => name ?? "?").join("");
  }

  const findRoutes = (...parameters: RequestParameters) => {
    return router.findRoutes(createRequest(...parameters));
  };
  const findRoute = async (...parameters: RequestParameters) =>
    (await findRoutes(...parameters))[0];

  return {
    build,
    router,
    createRequest,
    getNodeNames,
    findRoutes,
    findRoute,
    findNodes: async (...parameters: RequestParameters) =>
      getNodeNames(await findRoute(...parameters)),
    /** Returns the instructions between the departure and the arrival. */
    async findTurns(...parameters: RequestParameters) {
      const { steps } = await findRoute(...parameters);
      return steps.slice(1, -1).map(({ instruction }) => instruction);
    },
  };
}
