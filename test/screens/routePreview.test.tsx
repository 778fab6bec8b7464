import { act, fireEvent, screen } from "expo-router/testing-library";

import { MONACO_LANDMARKS } from "@/dev/fakes/monacoLandmarks";
import { getMainMap } from "@/src/features/map/hooks/useMainMap";
import { getNavigationController } from "@/src/features/navigation/controller/navigationController";
import { toPlaceParams } from "@/src/features/place/utils/placeParams";
import { ROUTE_ERROR_STRINGS } from "@/src/features/routing/constants/strings";
import { RouteError } from "@/src/services/routeError";
import { advanceTime } from "@/test/support/advanceTime";
import { openScreen, pressControl } from "@/test/support/screenActions";

const CASINO = MONACO_LANDMARKS[0].place;
const USER_POSITION = { lat: 43.73429, lon: 7.41957 };

describe("Route Preview", () => {
  async function findTwoRoutes(request) {
    const { origin, destination } = request;
    const geometry = [origin, destination].map(({ lat, lon }) => [lon, lat]);
    return [360, 540].map((durationS, index) => ({
      id: `route-${index}`,
      request,
      geometry,
      distanceM: 1400,
      durationS,
      steps: [
        {
          maneuver: "depart",
          instruction: "Head north",
          streetName: `Street ${index}`,
          distanceM: 1400,
          durationS,
          pointIndex: 0,
        },
        {
          maneuver: "arrive",
          instruction: "Arrive",
          streetName: "",
          distanceM: 0,
          durationS: 0,
          pointIndex: 1,
        },
      ],
      streetNames: [{ pointIndex: 0, name: `Street ${index}` }],
      fetchedAt: 0,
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

  test("each error code shows its own message and disables Start", async () => {
    const findRoutes = jest.fn(findTwoRoutes);
    await openPreview(findRoutes);

    for (const [index, [code, { title }]] of Object.entries(ROUTE_ERROR_STRINGS).entries()) {
      findRoutes.mockRejectedValue(code === "unexpected" ? new Error() : new RouteError(code, ""));
      await pressControl(index % 2 === 0 ? "Walk" : "Drive", "radio");

      expect(screen.getByText(title)).toBeVisible();
      expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
    }
  });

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
      const params = { originLat: USER_POSITION.lat, originLon: USER_POSITION.lon };
      await openPreview(findTwoRoutes, { permission, params });

      expect(screen.getAllByTestId("route-row")).toHaveLength(2);
      expect(screen.getByText(reason)).toBeVisible();
      expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
    },
  );

  test("without an origin the user picks the map's center", async () => {
    const findRoutes = jest.fn(findTwoRoutes);
    const { services } = await openPreview(findRoutes, { permission: "denied" });
    // The camera queues its moves until the map has a size.
    const layout = { width: 402, height: 874 };
    fireEvent(screen.getByTestId("fake-map"), "layout", { nativeEvent: { layout } });
    act(() => getMainMap(services).moveCamera({ center: USER_POSITION }));

    await pressControl("Route from here");

    expect(findRoutes.mock.calls.map(([request]) => request.origin)).toEqual([USER_POSITION]);
  });
});
