import { addHours, startOfDay, subDays } from "date-fns";

import { getDayKey } from "@/src/features/journey/data/dayKeys";
import { getJourneyStore } from "@/src/features/journey/data/journeyStore";
import { INITIAL_RECORDER_STATE, recordBatch } from "@/src/features/journey/recording/recordBatch";
import type { Fix } from "@/src/services/types/location.types";
import type { Services } from "@/src/services/types/services.types";
import type { Coordinate, LatLon } from "@/src/types/geo.types";
import { offsetPosition, toCoordinate } from "@/src/utils/geo/spherical";

import { createFixesAlong } from "./createFixesAlong";
import { findMonacoWalk } from "./findMonacoWalk";
import { MONACO_LANDMARKS } from "../fakes/monacoLandmarks";

const DAY_COUNT = 124;
const CURRENT_STREAK_DAY_COUNT = 12;
const FIX_INTERVAL_MS = 8000;

/** Days are counted back from today. All other days are spent in Monaco. */
const TRIPS: { center: LatLon; fromDay: number; toDay: number }[] = [
  { center: { lat: 48.8566, lon: 2.3522 }, fromDay: 110, toDay: 105 }, // Paris
  { center: { lat: 51.5136, lon: -0.1365 }, fromDay: 104, toDay: 101 }, // London
  { center: { lat: 41.3917, lon: 2.1649 }, fromDay: 84, toDay: 79 }, // Barcelona
  { center: { lat: 38.7369, lon: -9.1427 }, fromDay: 78, toDay: 75 }, // Lisbon
  { center: { lat: 35.0116, lon: 135.7681 }, fromDay: 56, toDay: 44 }, // Kyoto
  { center: { lat: 45.0703, lon: 7.6869 }, fromDay: 27, toDay: 24 }, // Turin
];

/** There is no map data outside the sample city, so this follows an imaginary street grid. */
function createGridWalk(center: LatLon, seed: number): Coordinate[] {
  let position = offsetPosition(center, seed * 137, 600);
  let bearingDegrees = 20 + 90 * seed;
  const coordinates = [toCoordinate(position)];
  for (let legIndex = 0; legIndex < 8 + ((seed * 7) % 17); legIndex++) {
    position = offsetPosition(position, bearingDegrees, 160 + ((seed * legIndex * 53) % 420));
    bearingDegrees += (seed + legIndex ** 2) % 5 < 2 ? 80 : -75;
    coordinates.push(toCoordinate(position));
  }
  return coordinates;
}

function isRestDay(daysAgo: number): boolean {
  return daysAgo >= CURRENT_STREAK_DAY_COUNT && [0, 5].includes((daysAgo * 5) % 12);
}

async function createDemoWalks({ clock, router }: Services): Promise<Fix[][]> {
  const now = clock.getTime();
  // A request cancels the router's previous one, so they run in sequence.
  const monacoWalks: Coordinate[][] = [];
  for (const index of MONACO_LANDMARKS.keys())
    monacoWalks.push(await findMonacoWalk(router, index));

  const walks: Fix[][] = [];
  for (let daysAgo = DAY_COUNT - 1; daysAgo >= 0; daysAgo--) {
    const trip = TRIPS.find(({ fromDay, toDay }) => daysAgo <= fromDay && daysAgo >= toDay);
    if (!trip && isRestDay(daysAgo)) continue;
    const line = trip
      ? createGridWalk(trip.center, daysAgo)
      : monacoWalks[daysAgo % monacoWalks.length];
    // Today's walk starts at midnight, so that it lies in the past for most of the day.
    const startHour = daysAgo === 0 ? 0 : 8 + (daysAgo % 9);
    const startTs = addHours(startOfDay(subDays(now, daysAgo)), startHour).getTime();
    const fixes = createFixesAlong(line, { startTs, intervalMs: FIX_INTERVAL_MS });
    walks.push(fixes.filter((fix) => fix.ts <= now));
  }
  return walks;
}

/** Adds four months of walks in seven countries, by the recorder's rules, without toasts. */
export async function loadDemoJourney(services: Services): Promise<void> {
  const store = getJourneyStore(services);
  const walks = await createDemoWalks(services);
  const { clock, reverseGeocoder } = services;

  await store.runWrite(async (writer) => {
    for (const [index, fixes] of walks.entries()) {
      const options = { fogEnabled: true, recordJourney: true, reverseGeocoder };
      await recordBatch(writer, INITIAL_RECORDER_STATE, fixes, options);
      if (index % 3 === 0) continue;
      await writer.addCompletedRoute({ startedAt: fixes[0].ts, dayKey: getDayKey(fixes[0].ts) });
    }
    // Awards the achievements now, so that `runWrite` finds none to announce.
    await writer.finishWrites(clock.getTime());
  });
}
