import { createDatabase } from "@/src/database/createDatabase";
import type { JourneyServices } from "@/src/features/journey/types/journey.types";
import { boundaryGeocoder } from "@/src/services/boundaryGeocoder";

import { createMemoryFileExchange } from "./createMemoryFileExchange";
import { openNodeConnection } from "./openNodeConnection";

/** Returns what the journey needs under Node. Without `databasePath` the database is in memory. */
export function createNodeJourneyServices(databasePath?: string) {
  return {
    clock: { getTime: Date.now },
    database: createDatabase(() => openNodeConnection(databasePath)),
    fileExchange: createMemoryFileExchange(),
    reverseGeocoder: boundaryGeocoder,
  } satisfies JourneyServices;
}
