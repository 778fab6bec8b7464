import { replayTrip } from "@/dev/location/replayTrip";
import { RouteError } from "@/src/services/routeError";

import { createFixes, samplePath } from "./navigationFixtures";

export function createFailingRouter() {
  return { findRoutes: jest.fn().mockRejectedValue(new RouteError("noConnection", "Offline")) };
}

export function createFixedRouter(route) {
  return { findRoutes: jest.fn().mockResolvedValue([route]) };
}

export async function replayFixes(route, fixes, router = createFailingRouter()) {
  const { sessions, prompts } = await replayTrip({ route, fixes, router });
  const states = sessions.map((session) => session.state);
  return { sessions, states, prompts, texts: prompts.map((prompt) => prompt.text) };
}

export function replayPositions(route, positions, router) {
  return replayFixes(route, createFixes(positions), router);
}

/** Returns positions at 10 m/s from `fromM` to `toM` north, at `eastM` from the first leg. */
export function driveNorth(fromM, toM, eastM = 0) {
  // prettier-ignore
  return samplePath([[eastM, fromM], [eastM, toM]], 10);
}

export function repeatValue(value, count) {
  return Array(count).fill(value);
}
