import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { AccessibilityInfo, Platform } from "react-native";

import { MAP_STRINGS } from "@/src/features/map/constants/strings";
import { getMainMap } from "@/src/features/map/hooks/useMainMap";
import { getLocationPipeline } from "@/src/services/location/locationPipeline";
import { advanceTime } from "@/test/support/advanceTime";
import { createDestination, createRoute, toPosition } from "@/test/support/navigationFixtures";
import { renderApp } from "@/test/support/renderApp";
import { pressAndroidBackButton, pressControl } from "@/test/support/screenActions";

import { BACKGROUND_LOCATION_STRINGS } from "../constants/strings";
import { getNavigationController } from "../controller/navigationController";

// prettier-ignore
const ROUTE = createRoute([[0, 0], [0, 500], [100, 500], [100, 900]], {
  turns: [
    { pointIndex: 1 },
    { pointIndex: 2, maneuver: "left", instruction: "Turn left", streetName: "Mill Lane" },
  ],
});
const INSTANT = { timeScale: Infinity };

async function renderNavigation({ route = ROUTE, ...options } = {}) {
  const environment = await renderApp(options);
  const { services, location } = environment;
  const controller = getNavigationController(services);
  await act(async () => {
    await location.setPosition(toPosition([0, 0]));
    controller.startNavigation(route, createDestination(route));
    router.navigate("/navigation");
  });
  await advanceTime();

  return {
    ...environment,
    controller,
    map: getMainMap(services),
    travelRoute: (distanceM) =>
      act(() => location.travelLine(route.geometry, { speedMps: 10, distanceM, ...INSTANT })),
  };
}

afterEach(() => jest.restoreAllMocks());

it("shows the next turn and the one that follows closely", async () => {
  const { travelRoute } = await renderNavigation();

  await travelRoute(200);

  expect(screen.getByLabelText("In 300 m: Turn right onto Hill Road")).toBeOnTheScreen();
  expect(screen.getByLabelText("Then: Turn left")).toBeOnTheScreen();
  expect(screen.getByLabelText("800 m to go")).toBeOnTheScreen();
});

it("shows the current street after its name changes without a step", async () => {
  // prettier-ignore
  const route = createRoute([[0, 0], [0, 100], [0, 500]]);
  route.streetNames.splice(1, 0, { pointIndex: 1, name: "Harbour Way" });
  const { travelRoute } = await renderNavigation({ route });

  await travelRoute(200);

  expect(screen.getByText("Harbour Way")).toBeOnTheScreen();
});

it("does not send the route to the map again on a fix", async () => {
  const { map, travelRoute } = await renderNavigation();
  const routeData = map.overlays.route.getState();

  await travelRoute(600);

  expect(map.overlays.route.getState()).toBe(routeData);
});

describe("after the route overview", () => {
  async function showOverview() {
    const { map, travelRoute } = await renderNavigation();
    await pressControl("Show whole route");
    return { moveCamera: jest.spyOn(map, "moveCamera"), travelRoute };
  }

  it("does not move the camera on a fix", async () => {
    const { moveCamera, travelRoute } = await showOverview();

    await travelRoute(100);

    expect(moveCamera).not.toHaveBeenCalled();
  });

  it("moves the camera on Recentre", async () => {
    const { moveCamera } = await showOverview();

    await pressControl("Recentre");

    expect(moveCamera).toHaveBeenCalledTimes(1);
  });
});

it("counts down to the next reroute attempt without a connection", async () => {
  const findRoutes = jest.fn().mockRejectedValue(new Error("Offline"));
  const { location } = await renderNavigation({ services: { router: { findRoutes } } });

  await act(() => location.leaveLine(ROUTE.geometry, INSTANT));
  await advanceTime(6000);

  expect(screen.getByText("No connection – follow the line")).toBeOnTheScreen();
  expect(screen.getByText("Trying again in 24 s")).toBeOnTheScreen();
});

it("links to system settings when permission is withdrawn", async () => {
  const { services, location } = await renderNavigation();
  location.setConditions({ permission: "denied" });
  await act(() => getLocationPipeline(services).refreshPermissions());

  await pressControl("Settings");

  expect(location.state.getState().systemSettingsOpenCount).toBe(1);
});

it("gives prompts to the screen reader while muted", async () => {
  const { travelRoute } = await renderNavigation();
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");

  await pressControl("Mute voice");
  await travelRoute(300);

  expect(announce).toHaveBeenCalledWith("In 300 metres, turn right onto Hill Road.");
});

it("keeps the session and the route, and does not reroute, on a skin switch", async () => {
  const findRoutes = jest.fn();
  const { controller, map } = await renderNavigation({ services: { router: { findRoutes } } });
  const session = controller.session.getState();
  const routeData = map.overlays.route.getState();
  await pressControl("Change skin");

  await pressControl("Sketch skin", "radio");

  expect(screen.getByRole("radio", { name: "Sketch skin" })).toBeChecked();
  expect(controller.session.getState()).toBe(session);
  expect(map.overlays.route.getState()).toBe(routeData);
  expect(findRoutes).not.toHaveBeenCalled();
});

it("offers background location at the first start", async () => {
  await renderNavigation({ settings: { hasAskedBackgroundLocation: false } });

  expect(screen.getByText(BACKGROUND_LOCATION_STRINGS.title)).toBeOnTheScreen();
});

it.each([
  ["during guidance", 200],
  ["on arrival", Infinity],
])("shows the attribution %s", async (_name, distanceM) => {
  const { travelRoute } = await renderNavigation();

  await travelRoute(distanceM);

  expect(screen.getByText(MAP_STRINGS.attribution)).toBeVisible();
});

it("returns to the map on End", async () => {
  await renderNavigation();

  await pressControl("End navigation");

  expect(screen).toHavePathname("/");
});

if (Platform.OS === "android") {
  it("asks before the back button ends the navigation", async () => {
    const { controller } = await renderNavigation();

    await pressAndroidBackButton();
    expect(controller.session.getState().state).toBe("navigating");
    await pressControl("End trip");
    expect(controller.session.getState()).toBeNull();
  });

  it("lets the back button close a screen that was pushed over the navigation", async () => {
    await renderNavigation();
    await pressControl("Change skin");
    await act(async () => router.navigate("/paywall"));

    await pressAndroidBackButton();

    expect(screen).toHavePathname("/navigation");
  });
}
