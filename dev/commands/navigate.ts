import { parseArgs } from "node:util";

import { z } from "zod";

import { createRouter } from "@/src/features/routing/engine/createRouter";
import { runCommand } from "@/tools/shared/runCommand";

import { latLonSchema, routeRequestSchema } from "./schemas";
import { replayTrip } from "../location/replayTrip";
import { openMapDataDirectory } from "../node/openMapDataDirectory";
import { processJsonLines } from "../node/processJsonLines";

const tripSchema = z.object({
  request: routeRequestSchema,
  fixes: z.array(
    latLonSchema.extend({
      accuracyM: z.number(),
      ts: z.number(),
      speedMps: z.number().optional(),
      headingDegrees: z.number().optional(),
    }),
  ),
});

runCommand(async () => {
  const { values } = parseArgs({ options: { data: { type: "string" } } });
  if (values.data === undefined) throw new Error("usage: npm run dev:navigate -- --data DIR");

  const mapData = openMapDataDirectory(values.data);
  // Fails here for a wrong directory, which a route would report as a missing connection.
  await mapData.getBuilds();
  const router = createRouter({ mapData, clock: { getTime: Date.now } });

  await processJsonLines(tripSchema, async ({ request, fixes }) => {
    // Alternatives are requested too, so that the best route is the one that dev:route prints.
    const [route] = await router.findRoutes(request);
    const { sessions, prompts } = await replayTrip({ route, fixes, router });
    return { states: sessions.map((session) => session.state), prompts };
  });
});
