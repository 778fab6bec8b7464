import { parseArgs } from "node:util";

import { z } from "zod";

import { createPlaceSearch } from "@/src/features/search/engine/createPlaceSearch";
import { runCommand } from "@/tools/shared/runCommand";

import { latLonSchema } from "./schemas";
import { openMapDataDirectory } from "../node/openMapDataDirectory";
import { processJsonLines } from "../node/processJsonLines";

const querySchema = z.object({ text: z.string(), center: latLonSchema });

runCommand(async () => {
  const { values } = parseArgs({ options: { data: { type: "string" } } });
  if (values.data === undefined) throw new Error("usage: npm run dev:search -- --data DIR");

  const mapData = openMapDataDirectory(values.data);
  // Fails here for a wrong directory, which a search would only report as limited results.
  await mapData.getBuilds();
  const placeSearch = createPlaceSearch({ mapData });

  await processJsonLines(querySchema, async (query) => {
    const startTime = performance.now();
    const { places, isLimited } = await placeSearch.searchPlaces(query);
    if (isLimited) throw new Error(`${values.data} lacks place tiles that its index lists`);
    return { places, elapsedMs: performance.now() - startTime };
  });
});
