import { Image } from "expo-image";
import { openURL } from "expo-linking";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { BackHandler, Platform } from "react-native";

import { fakePlaceSearch } from "@/dev/fakes/fakePlaceSearch";
import { MONACO_LANDMARKS } from "@/dev/fakes/monacoLandmarks";
import { getMainMap } from "@/src/features/map/hooks/useMainMap";
import { getNavigationController } from "@/src/features/navigation/controller/navigationController";
import { toPlaceParams } from "@/src/features/place/utils/placeParams";
import { ROUTE_ERROR_STRINGS } from "@/src/features/routing/constants/strings";
import { RouteError } from "@/src/services/routeError";
import { advanceTime } from "@/test/support/advanceTime";
import { renderApp } from "@/test/support/renderApp";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openURL: jest.fn(async () => true),
}));

const { place: CASINO, description: CASINO_DESCRIPTION } = MONACO_LANDMARKS[0];
const USER_POSITION = { lat: 43.73429, lon: 7.41957 };

async function pressControl(name, role = "button") {
  fireEvent.pressControl(screen.getByRole(role, { name }));
  await advanceTime();
}

async function openScreen(href, options) {
  const environment = await renderApp(options);
  act(() => router.push(href));
  await advanceTime();
  return environment;
}

describe("Search", () => {
  async function openSearch({ searchPlaces = fakePlaceSearch.searchPlaces, ...options } = {}) {
    const placeSearch = { ...fakePlaceSearch, searchPlaces };
    return openScreen("/search", { ...options, services: { placeSearch } });
  }

  async function typeText(text) {
    fireEvent.changeText(screen.getByLabelText("Search places"), text);
    await advanceTime(350);
  }

  test("a result shows its distance from the user", async () => {
    await openSearch();
    await typeText("casino");

    expect(screen.getByRole("button", { name: /^Casino de Monte Carlo.* 870 m$/ })).toBeVisible();
  });

  test("a result shows no distance when location is denied", async () => {
    await openSearch({ permission: "denied" });
    await typeText("casino");

    expect(screen.getByRole("button", { name: /^Casino de Monte Carlo.*Monaco$/ })).toBeVisible();
  });

  test("a chip searches for its label without the debounce delay", async () => {
    const searchPlaces = jest.fn(fakePlaceSearch.searchPlaces);
    await openSearch({ searchPlaces });

    await pressControl("Fuel");

    expect(searchPlaces.mock.calls[0][0].text).toBe("Fuel");
  });

  test("a search from the world view is centered on the user", async () => {
    const searchPlaces = jest.fn(fakePlaceSearch.searchPlaces);
    await openSearch({ searchPlaces });

    await pressControl("Food");

    expect(searchPlaces.mock.calls[0][0].center).toMatchObject(USER_POSITION);
  });

  test("an empty limited result shows both notices", async () => {
    const results = { places: [], order: "relevance", isLimited: true };
    await openSearch({ searchPlaces: async () => results });
    await typeText("casino");

    expect(screen.getByText("Limited offline results")).toBeVisible();
    expect(screen.getByText("No places found – try another name")).toBeVisible();
  });

  test("Retry repeats a failed search", async () => {
    const searchPlaces = jest.fn(fakePlaceSearch.searchPlaces).mockRejectedValueOnce(new Error());
    await openSearch({ searchPlaces });
    await typeText("casino");
    expect(screen.getByText("Search unavailable, try again")).toBeVisible();

    await pressControl("Retry");

    expect(screen.getByText(CASINO.name)).toBeVisible();
  });

  test("the text and results are kept after a visit to a place", async () => {
    await openSearch();
    await typeText("casino");
    await pressControl(/^Casino de Monte Carlo/);

    await pressControl("Close");

    expect(screen.getByDisplayValue("casino")).toBeVisible();
    expect(screen.getByText(CASINO.name)).toBeVisible();
  });

  test("the next visit lists the recent search until it is cleared", async () => {
    await openSearch();
    await typeText("casino");
    fireEvent(screen.getByLabelText("Search places"), "submitEditing");
    await pressControl("Back");
    act(() => router.push("/search"));
    await advanceTime();
    expect(screen.getByText("casino")).toBeVisible();

    await pressControl("Clear recent searches");

    expect(screen.queryByText("casino")).toBeNull();
  });

  test("Show on map draws one pin per result", async () => {
    const { services } = await openSearch();
    await typeText("casino");

    await pressControl("Show on map");

    const pins = getMainMap(services).overlays.results.getState().features;
    expect(pins).toHaveLength(screen.getAllByTestId("place-row").length);
  });

  if (Platform.OS === "android") {
    test("the back button returns from the map to the list", async () => {
      const addListener = jest.spyOn(BackHandler, "addEventListener");
      await openSearch();
      await typeText("casino");
      await pressControl("Show on map");

      const [, onBackPress] = addListener.mock.calls.at(-1);
      act(() => void onBackPress());

      expect(screen.getByDisplayValue("casino")).toBeVisible();
    });
  }
});

describe("Place Sheet", () => {
  const openPlace = (params, options) => openScreen({ pathname: "/place", params }, options);

  test("a failed image is removed with its credit, and the description stays", async () => {
    await openPlace(toPlaceParams(CASINO));
    expect(screen.getByText(/^Picture: /)).toBeVisible();

    const image = screen.UNSAFE_getAllByType(Image).find(({ props }) => props.onError);
    act(() => image.props.onError());

    expect(screen.queryByText(/^Picture: /)).toBeNull();
    expect(screen.getByText(CASINO_DESCRIPTION)).toBeVisible();
  });

  test("a website opens with its percent-encoding intact", async () => {
    const website = "https://example.org/a%20b?next=%2Fc&d=1#e";
    await openPlace(toPlaceParams({ ...CASINO, website }));

    await pressControl("Website: example.org", "link");

    expect(openURL).toHaveBeenLastCalledWith(website);
  });

  test("a dropped pin shows the nearest address and its coordinates", async () => {
    await openPlace({ lat: 43.7384, lon: 7.4246 });

    expect(screen.getByText("Near Place du Casino, Monaco")).toBeVisible();
    expect(screen.getByText("43.73840, 7.42460")).toBeVisible();
  });

  test("a saved pin is listed in Search", async () => {
    await openPlace({ lat: 43.7384, lon: 7.4246 });

    await pressControl("Save");
    act(() => router.replace("/search"));
    await advanceTime();

    expect(screen.getByRole("button", { name: /^Dropped pin, Near .*Saved$/ })).toBeVisible();
  });

  test("a failed save is reported", async () => {
    const { services } = await openPlace(toPlaceParams(CASINO));
    jest.spyOn(services.database, "executeStatement").mockRejectedValue(new Error("disk full"));

    await pressControl("Save");

    expect(screen.getByText(/Couldn’t update your saved places/)).toBeOnTheScreen();
  });

  test("a map icon resolves to the indexed place", async () => {
    await openPlace({ lat: CASINO.lat, lon: CASINO.lon, name: CASINO.name });

    expect(screen.getByText(CASINO_DESCRIPTION)).toBeVisible();
  });

  test("invalid params show an explanation", async () => {
    await openPlace({ lat: "91", lon: "7" });

    expect(screen.getByText("This link doesn’t lead to a place")).toBeVisible();
  });
});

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
