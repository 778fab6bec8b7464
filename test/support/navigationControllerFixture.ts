import { createSimulatedLocation } from "@/dev/location/createSimulatedLocation";
import { openNodeConnection } from "@/dev/node/openNodeConnection";
import { createDatabase } from "@/src/database/createDatabase";
import { createNavigationController } from "@/src/features/navigation/controller/navigationController";
import { createLocationPipeline } from "@/src/services/location/locationPipeline";
import { RouteError } from "@/src/services/routeError";
import { createStore } from "@/src/utils/store";

import { advanceTimers } from "./advanceTimers";
import { CORNER_ROUTE, createDestination, createRoute, toPosition } from "./navigationFixtures";

// prettier-ignore
export const DETOUR = createRoute([[60, 0], [600, 0], [600, 1000]], { id: "detour" });
export const INSTANT = { timeScale: Infinity };

export { advanceTimers };

export async function launchApp(database = createDatabase(openNodeConnection), position = [0, 0]) {
  const clock = { getTime: Date.now };
  const location = createSimulatedLocation({
    clock,
    permission: "granted",
    position: toPosition(position),
  });
  const reroutes = [];
  const services = {
    clock,
    location,
    database,
    deviceStatus: { isOnline: createStore(true), isForeground: createStore(true) },
    settings: createStore({ voice: true, units: "metric" }),
    speech: { speakText: jest.fn(), stopSpeaking: jest.fn() },
    router: {
      findRoutes: () => new Promise((resolve, reject) => reroutes.push({ resolve, reject })),
    },
  };
  const pipeline = createLocationPipeline(services);
  const controller = createNavigationController(services, pipeline);
  const eventTypes = [];
  controller.addEventListener(({ type }) => void eventTypes.push(type));
  await advanceTimers();

  return {
    ...services,
    controller,
    eventTypes,
    reroutes,
    getState: () => controller.session.getState()?.state ?? "idle",
    leaveRoute: () => location.leaveLine(CORNER_ROUTE.geometry, INSTANT),
    travelRoute: (distanceM) =>
      location.travelLine(CORNER_ROUTE.geometry, { speedMps: 10, distanceM, ...INSTANT }),
    async failReroute() {
      reroutes.at(-1).reject(new RouteError("noConnection", "Offline"));
      await advanceTimers();
    },
  };
}

export async function startNavigationFixture(route = CORNER_ROUTE) {
  const fixture = await launchApp();
  fixture.controller.startNavigation(route, createDestination(route));
  await advanceTimers();
  return fixture;
}

/** Simulates process termination by clearing the timers, and launches on the same database. */
export function relaunchApp({ database }, position, downtimeMs = 60_000) {
  jest.clearAllTimers();
  jest.setSystemTime(Date.now() + downtimeMs);
  return launchApp(database, position);
}

export async function countStoredRows({ database }) {
  const rows = await database.queryRows(
    "SELECT id FROM navigation_trip UNION ALL SELECT trip_id FROM navigation_session",
  );
  return rows.length;
}
