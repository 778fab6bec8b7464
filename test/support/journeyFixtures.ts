import { createFixesAlong } from "@/dev/journey/createFixesAlong";
import { SAMPLE_POSITION } from "@/dev/location/createSimulatedLocation";
import { selectExploredTotals } from "@/src/features/fog/data/exploredCellsTable";
import { getJourney } from "@/src/features/journey/data/journey";
import { recordFixes } from "@/src/features/journey/recording/recorder";
import { getJourneyTransfers } from "@/src/features/journey/transfer/journeyTransfers";
import type { Fix } from "@/src/services/types/location.types";
import { offsetPosition, toCoordinate } from "@/src/utils/geo/spherical";

import { createTestEnvironment, type TestEnvironmentOptions } from "./createTestEnvironment";

export const LONDON = { lat: 51.5, lon: -0.12 };
export const PARIS = { lat: 48.8566, lon: 2.3522 };
export const TURIN = { lat: 45.0703, lon: 7.6869 };

/** Returns local noon of that day in March 2026. */
export function getNoon(dayOfMonth: number): number {
  return new Date(2026, 2, dayOfMonth, 12).getTime();
}

/** Returns the fixes of a straight walk, by default 600 m north from Monaco on 1 March. */
export function createWalk({
  from = SAMPLE_POSITION,
  distanceM = 600,
  bearingDegrees = 0,
  startTs = getNoon(1),
  speedMps = 1.4,
  intervalMs = 4000,
} = {}): Fix[] {
  const line = [from, offsetPosition(from, bearingDegrees, distanceM)].map(toCoordinate);
  return createFixesAlong(line, { startTs, speedMps, intervalMs });
}

export function createTransferOptions() {
  return { onProgress: jest.fn(), signal: new AbortController().signal };
}

/** Returns an empty journey whose clock shows the evening of 3 March. */
export function createJourneyFixture(options: TestEnvironmentOptions = {}) {
  const environment = createTestEnvironment(options);
  const { services, clock, fileExchange } = environment;
  const journey = getJourney(services);
  const transfers = getJourneyTransfers(services);
  clock.advanceTime(new Date(2026, 2, 3, 20).getTime() - clock.getTime());

  return {
    ...environment,
    journey,
    transfers,
    recordFixes: (fixes: Fix[]) => recordFixes(services, fixes),
    getTotals: async () => (await journey.getOverview()).totals,
    getCellCount: async () => (await selectExploredTotals(services.database)).cellCount,
    async getCountryCodes() {
      return (await journey.getOverview()).countries.map((country) => country.code);
    },
    async exportBackup() {
      await transfers.exportBackup(createTransferOptions());
      return fileExchange.sharedFiles[fileExchange.sharedFiles.length - 1].bytes;
    },
    restoreBackup(content: Uint8Array | string, transferOptions = createTransferOptions()) {
      fileExchange.setPickedFile(content);
      return transfers.restoreBackup(transferOptions);
    },
    importGpx(content: Uint8Array | string, transferOptions = createTransferOptions()) {
      fileExchange.setPickedFile(content);
      return transfers.importGpx(transferOptions);
    },
  };
}

/** Returns a new journey fixture that has recorded each of `batches` in turn. */
export async function recordBatches(...batches) {
  const fixture = createJourneyFixture();
  for (const fixes of batches) await fixture.recordFixes(fixes);
  return fixture;
}
