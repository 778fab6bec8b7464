import { readFile } from "node:fs/promises";
import { parseArgs } from "node:util";

import { selectExploredTotals } from "@/src/features/fog/data/exploredCellsTable";
import { getJourney } from "@/src/features/journey/data/journey";
import { getJourneyTransfers } from "@/src/features/journey/transfer/journeyTransfers";
import { TransferError } from "@/src/features/journey/transfer/transferError";
import { runCommand } from "@/tools/shared/runCommand";

import { createNodeJourneyServices } from "../node/createNodeJourneyServices";

async function replayTrack(trackPath: string) {
  const services = createNodeJourneyServices();
  services.fileExchange.setPickedFile(await readFile(trackPath));
  const { signal } = new AbortController();
  try {
    await getJourneyTransfers(services).importGpx({ onProgress: () => undefined, signal });
  } catch (error) {
    // A track that records nothing is a valid replay, with totals of zero.
    if (!(error instanceof TransferError && error.code === "noUsablePoints")) throw error;
  }

  const { totals, countries, days } = await getJourney(services).getOverview();
  return {
    distanceM: Math.round(totals.distanceM),
    exploredCellCount: (await selectExploredTotals(services.database)).cellCount,
    countryCodes: countries.map((country) => country.code),
    dayKeys: days.map((day) => day.dayKey).reverse(),
    longestStreak: totals.longestStreak,
  };
}

runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new Error("usage: npm run dev:replay -- TRACK.gpx");

  const result = await replayTrack(positionals[0]).catch((error: Error) => {
    process.exitCode = 1;
    return { error: error.message };
  });
  console.log(JSON.stringify(result));
});
