import { parseArgs } from "node:util";

import { createRouter } from "@/src/features/routing/engine/createRouter";
import { RouteError } from "@/src/services/routeError";
import { runCommand } from "@/tools/shared/runCommand";

import { routeRequestSchema } from "./schemas";
import { openMapDataDirectory } from "../node/openMapDataDirectory";
import { processJsonLines } from "../node/processJsonLines";

runCommand(async () => {
  const { values } = parseArgs({ options: { data: { type: "string" } } });
  if (values.data === undefined) throw new Error("usage: npm run dev:route -- --data DIR");

  const mapData = openMapDataDirectory(values.data);
  // Fails here for a wrong directory, which a route would report as a missing connection.
  await mapData.getBuilds();
  const router = createRouter({ mapData, clock: { getTime: Date.now } });

  await processJsonLines(routeRequestSchema, async (request) => {
    const startTime = performance.now();
    const routes = await router.findRoutes(request).catch((error: unknown) => {
      throw error instanceof RouteError ? new Error(`${error.code}: ${error.message}`) : error;
    });
    return { routes, elapsedMs: performance.now() - startTime };
  });
});
