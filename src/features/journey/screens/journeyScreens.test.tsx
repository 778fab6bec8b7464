import { notificationAsync } from "expo-haptics";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { createFixesAlong } from "@/dev/journey/createFixesAlong";
import { toastQueue } from "@/src/components/common/toast";
import { MAP_STRINGS } from "@/src/features/map/constants/strings";
import { getNavigationController } from "@/src/features/navigation/controller/navigationController";
import { toCoordinate } from "@/src/utils/geo/spherical";
import { advanceTime } from "@/test/support/advanceTime";
import { createDestination, createRoute, toPosition } from "@/test/support/navigationFixtures";
import { renderApp } from "@/test/support/renderApp";
import { doublePressButton, pressControl } from "@/test/support/screenActions";

import { getJourney } from "../data/journey";
import { recordFixes } from "../recording/recorder";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => undefined),
}));

const NOW = new Date(2027, 5, 12, 15).getTime();
/** 3 km long, which explores more than 1 km². */
const LONG_ROUTE = createRoute([
  [0, 0],
  [-3000, 0],
]);

/** Location is denied by default, so that the only fixes are those of `recordWalk`. */
async function renderJourney(options) {
  jest.useFakeTimers({ now: NOW });
  const environment = await renderApp({ initialUrl: "/journey", permission: "denied", ...options });
  const { services, clock } = environment;
  clock.advanceTime(NOW - clock.getTime());
  await advanceTime();

  async function recordWalk(dayOfMonth, distanceM) {
    const line = [toPosition([0, 0]), toPosition([-distanceM, 0])].map(toCoordinate);
    const startTs = new Date(2027, 5, dayOfMonth, 12).getTime();
    await act(() => recordFixes(services, createFixesAlong(line, { startTs })));
    await advanceTime();
  }

  return { ...environment, journey: getJourney(services), recordWalk };
}

beforeEach(() => jest.mocked(notificationAsync).mockClear());

describe("Journey", () => {
  test("an empty journey invites a walk and offers a restore", async () => {
    await renderJourney();
    expect(screen.getByText("Take a short walk")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /Restore a backup/ })).toBeEnabled();
  });

  test("a recorded walk shows the five totals", async () => {
    const { recordWalk } = await renderJourney();
    await recordWalk(12, 600);
    for (const label of [
      /^Explored: 0\.\d+ km²$/,
      "Travelled: 0.6 km",
      "Country: 1",
      "Current streak: 1 day",
      "Longest streak: 1 day",
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test("a country shows its name and first visit", async () => {
    const { recordWalk } = await renderJourney();
    await recordWalk(11, 600);
    expect(screen.getByRole("img", { name: "Monaco. First visit 11 Jun 2027" })).toBeOnTheScreen();
  });

  test("a day in History shows its distance and route count", async () => {
    const { recordWalk } = await renderJourney();
    await recordWalk(12, 600);
    expect(screen.getByRole("button", { name: /^Today, \d+ m, 0 routes/ })).toBeOnTheScreen();
  });

  test("Achievements lists the ten targets with their progress", async () => {
    await renderJourney({ initialUrl: "/journey/achievements" });
    const targets = screen
      .getAllByLabelText(/Locked, 0 of \d+$/)
      .map(({ props }) => props["aria-label"].replace(/\..*\. Locked,/, ":"));
    expect(targets.sort()).toEqual([
      "Cartographer: 0 of 100",
      "First country: 0 of 1",
      "First navigation: 0 of 1",
      "Five countries: 0 of 5",
      "Fog lifter: 0 of 10",
      "Globetrotter: 0 of 25",
      "Month streak: 0 of 30",
      "Pathfinder: 0 of 1",
      "Ten countries: 0 of 10",
      "Week streak: 0 of 7",
    ]);
  });

  test("a recorded walk updates the total in the user's units", async () => {
    const { recordWalk } = await renderJourney({ settings: { units: "imperial" } });
    await recordWalk(12, 1610);
    expect(screen.getByLabelText("Travelled: 1.0 mi")).toBeOnTheScreen();
  });

  test("yesterday's streak shows the distance that keeps it", async () => {
    const { recordWalk } = await renderJourney();
    await recordWalk(11, 600);
    expect(screen.getByText("500 m more today keeps your streak going")).toBeOnTheScreen();
  });

  test("recording in the background does not query the overview", async () => {
    const { deviceStatus, journey, recordWalk } = await renderJourney();
    const getOverview = jest.spyOn(journey, "getOverview");
    act(() => deviceStatus.isForeground.setState(false));
    await recordWalk(12, 600);
    expect(getOverview).not.toHaveBeenCalled();
  });

  test("Retry recovers from a failed query", async () => {
    const { journey, recordWalk } = await renderJourney();
    const getOverview = jest.spyOn(journey, "getOverview").mockRejectedValue(new Error("I/O"));
    await recordWalk(12, 600);
    getOverview.mockRestore();
    await pressControl("Retry");
    expect(screen.getByLabelText("Current streak: 1 day")).toBeOnTheScreen();
  });

  test("the notice turns recording back on", async () => {
    const { services } = await renderJourney({ settings: { recordJourney: false } });
    await pressControl("Turn on");
    expect(services.settings.getState().recordJourney).toBe(true);
  });
});

describe("transfers", () => {
  test("a backup updates the date of the last backup", async () => {
    await renderJourney();
    await pressControl(/Back up/);
    expect(screen.getByText("Last backup: Today")).toBeOnTheScreen();
  });

  test("a double press shares one backup", async () => {
    const { fileExchange } = await renderJourney();
    await doublePressButton(/Back up/);
    expect(fileExchange.sharedFiles).toHaveLength(1);
  });

  test("a file of the wrong type names the cause", async () => {
    const { fileExchange } = await renderJourney();
    fileExchange.setPickedFile("A shopping list, which is not a backup of any kind");
    await pressControl(/Restore a backup/);
    expect(screen.getByText(/not a Wanderglyph backup/)).toBeOnTheScreen();
  });

  test("a cancelled file picker leaves no status", async () => {
    await renderJourney();
    await pressControl(/Import GPX/);
    expect(screen.queryByRole("button", { name: /^(OK|Cancel)$/ })).toBeNull();
  });
});

describe("Day Detail", () => {
  async function renderToday() {
    const environment = await renderJourney();
    await environment.recordWalk(11, 600);
    await environment.recordWalk(12, 600);
    await pressControl(/^Today/);
    return environment;
  }

  test("shows the map's attribution", async () => {
    await renderToday();
    expect(screen.getByText(MAP_STRINGS.attribution)).toBeVisible();
  });

  test("a confirmed delete removes the day", async () => {
    const { journey } = await renderToday();
    await pressControl("Delete");
    await pressControl("Delete day");
    expect((await journey.getOverview()).days.map(({ dayKey }) => dayKey)).toEqual(["2027-06-11"]);
  });

  test("exports the day that Previous day selects", async () => {
    const { fileExchange } = await renderToday();
    await pressControl("Previous day");
    await pressControl("Export GPX");
    expect(fileExchange.sharedFiles.map(({ name }) => name)).toEqual([
      "wanderglyph-2027-06-11.gpx",
    ]);
  });

  test("a cancelled confirmation keeps the day", async () => {
    const { journey } = await renderToday();
    await pressControl("Delete");
    await pressControl("Cancel");
    expect((await journey.getOverview()).days).toHaveLength(2);
  });

  test("a failed delete shows an error and stays on the day", async () => {
    const { journey } = await renderToday();
    act(() => toastQueue.setState([]));
    jest.spyOn(journey, "deleteDay").mockRejectedValue(new Error("I/O"));
    await pressControl("Delete");
    await pressControl("Delete day");
    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
    expect(screen).toHavePathname("/journey/day/2027-06-12");
  });

  test("a link with an invalid day shows the not-found state", async () => {
    await renderJourney({ initialUrl: "/journey/day/not-a-date" });
    expect(screen.getByText("Nothing recorded on this day")).toBeOnTheScreen();
  });
});

describe("achievement announcements", () => {
  async function renderNavigation() {
    const { services, location } = await renderJourney({ initialUrl: "/", permission: "granted" });
    await act(async () => {
      await location.setPosition(toPosition([0, 0]));
      getNavigationController(services).startNavigation(LONG_ROUTE, createDestination(LONG_ROUTE));
      router.navigate("/navigation");
    });

    async function travelRoute(distanceM) {
      const options = { speedMps: 40, distanceM, timeScale: Infinity };
      await act(() => location.travelLine(LONG_ROUTE.geometry, options));
      await advanceTime();
    }

    return { travelRoute };
  }

  test("an earned achievement shows a toast and plays one haptic", async () => {
    const { recordWalk } = await renderJourney();
    await recordWalk(12, 100);
    expect(screen.getByText("Achievement earned")).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  test("the first fix shows no toast over the map", async () => {
    const { recordWalk } = await renderJourney({ initialUrl: "/" });
    await recordWalk(12, 100);
    expect(toastQueue.getState()).toEqual([]);
  });

  test("a toast waits until the navigation ends", async () => {
    const { travelRoute } = await renderNavigation();
    await travelRoute(2800);
    expect(toastQueue.getState()).toEqual([]);

    await pressControl(/^End/);
    expect(screen.getByText(/Pathfinder/)).toBeOnTheScreen();
  });

  test("the arrival sheet's ticket replaces the toast", async () => {
    const { travelRoute } = await renderNavigation();
    await travelRoute(3000);
    expect(screen.getByText("First navigation")).toBeOnTheScreen();

    await pressControl("Done");
    expect(toastQueue.getState()).toEqual([]);
  });
});
