import { act, screen } from "expo-router/testing-library";

import { fakeRouter } from "@/dev/fakes/fakeRouter";
import { MONACO_LANDMARKS } from "@/dev/fakes/monacoLandmarks";
import { SAMPLE_POSITION } from "@/dev/location/createSimulatedLocation";
import { getMainMap } from "@/src/features/map/hooks/useMainMap";
import { getNavigationController } from "@/src/features/navigation/controller/navigationController";
import { toPlaceParams } from "@/src/features/place/utils/placeParams";
import { ROUTE_ERROR_STRINGS } from "@/src/features/routing/constants/strings";
import { RouteError } from "@/src/services/routeError";
import { advanceTime } from "@/test/support/advanceTime";
import { fireLayout, openScreen, pressControl } from "@/test/support/screenActions";

const CASINO = MONACO_LANDMARKS[0].place;

describe("Route Preview", () => {
  async function findTwoRoutes(request) {
    const [route] = await fakeRouter.findRoutes(request);
    return [360, 540].map((durationS, index) => ({
      ...route,
      id: `route-${index}`,
      distanceM: 1400,
      durationS,
      steps: route.steps.map((step) => ({ ...step, streetName: `Street ${index}` })),
      streetNames: [{ pointIndex: 0, name: `Street ${index}` }],
    }));
  }

  function openPreview(findRoutes, { params, ...options } = {}) {
    return openScreen(
      { pathname: "/route-preview", params: { ...toPlaceParams(CASINO), ...params } },
      { ...options, services: { router: { findRoutes } } },
    );
  }

  test("Start hands the selected route to navigation", async () => {
    const { services } = await openPreview(findTwoRoutes);
    const startNavigation = jest.spyOn(getNavigationController(services), "startNavigation");

    await pressControl(/^9 min, 1\.4 km · arrive .*, via Street 1, \+3 min$/, "radio");
    await pressControl("Start");

    expect(startNavigation).toHaveBeenCalledWith(
      expect.objectContaining({ id: "route-1" }),
      CASINO,
    );
  });

  test("a change of mode aborts the running request", async () => {
    const findRoutes = jest.fn(() => new Promise(() => {}));
    await openPreview(findRoutes);

    await pressControl("Cycle", "radio");

    const calls = findRoutes.mock.calls.map(([{ mode }, { signal }]) => [mode, signal.aborted]);
    expect(calls).toEqual([
      ["drive", true],
      ["cycle", false],
    ]);
  });

  test.each(Object.keys(ROUTE_ERROR_STRINGS))(
    "the error %s shows its own message and disables Start",
    async (code) => {
      const error = code === "unexpected" ? new Error() : new RouteError(code, "");

      await openPreview(() => Promise.reject(error));

      expect(screen.getByText(ROUTE_ERROR_STRINGS[code].title)).toBeVisible();
      expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
    },
  );

  test("a request that had no connection is repeated on reconnection", async () => {
    const findRoutes = jest
      .fn(findTwoRoutes)
      .mockRejectedValueOnce(new RouteError("noConnection", ""));
    const { deviceStatus } = await openPreview(findRoutes);
    act(() => deviceStatus.isOnline.setState(false));

    act(() => deviceStatus.isOnline.setState(true));
    await advanceTime();

    expect(screen.getAllByTestId("route-row")).toHaveLength(2);
  });

  test.each([
    ["denied", "Turn on location to start navigation."],
    ["approximate", "Turn on precise location to start navigation."],
  ])(
    "with %s location the route is previewed and Start is disabled",
    async (permission, reason) => {
      const params = { originLat: SAMPLE_POSITION.lat, originLon: SAMPLE_POSITION.lon };
      await openPreview(findTwoRoutes, { permission, params });

      expect(screen.getAllByTestId("route-row")).toHaveLength(2);
      expect(screen.getByText(reason)).toBeVisible();
      expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
    },
  );

  test("without an origin the user picks the map's center", async () => {
    const findRoutes = jest.fn(findTwoRoutes);
    const { services } = await openPreview(findRoutes, { permission: "denied" });
    fireLayout("map");
    act(() => getMainMap(services).moveCamera({ center: SAMPLE_POSITION }));

    await pressControl("Route from here");

    expect(findRoutes.mock.calls.map(([request]) => request.origin)).toEqual([SAMPLE_POSITION]);
  });
});
