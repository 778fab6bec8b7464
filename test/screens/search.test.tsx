import { act, fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { fakePlaceSearch } from "@/dev/fakes/fakePlaceSearch";
import { MONACO_LANDMARKS } from "@/dev/fakes/monacoLandmarks";
import { SAMPLE_POSITION } from "@/dev/location/createSimulatedLocation";
import { getMainMap } from "@/src/features/map/hooks/useMainMap";
import { SEARCH_DEBOUNCE_MS } from "@/src/features/search/constants/searchLimits";
import { advanceTime } from "@/test/support/advanceTime";
import {
  fireLayout,
  openScreen,
  pressAndroidBackButton,
  pressControl,
} from "@/test/support/screenActions";

const CASINO = MONACO_LANDMARKS[0].place;

describe("Search", () => {
  function openSearch({ searchPlaces = fakePlaceSearch.searchPlaces, ...options } = {}) {
    const placeSearch = { ...fakePlaceSearch, searchPlaces };
    return openScreen("/search", { ...options, services: { placeSearch } });
  }

  async function typeText(text) {
    fireEvent.changeText(screen.getByLabelText("Search places"), text);
    await advanceTime(SEARCH_DEBOUNCE_MS);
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

  test.each(["Food", "Cash machine", "Fuel", "Landmark"])(
    "the %s chip searches for its label without the debounce delay",
    async (label) => {
      const searchPlaces = jest.fn(fakePlaceSearch.searchPlaces);
      await openSearch({ searchPlaces });

      await pressControl(label);

      expect(searchPlaces.mock.calls[0][0].text).toBe(label);
    },
  );

  test("a search from the world view is centered on the user", async () => {
    const searchPlaces = jest.fn(fakePlaceSearch.searchPlaces);
    await openSearch({ searchPlaces });

    await pressControl("Food");

    expect(searchPlaces.mock.calls[0][0].center).toMatchObject(SAMPLE_POSITION);
  });

  test("a search from a street view is centered on the viewport", async () => {
    const searchPlaces = jest.fn(fakePlaceSearch.searchPlaces);
    const { services } = await openSearch({ searchPlaces });
    const center = { lat: 48, lon: 2 };
    fireLayout("map");
    act(() => getMainMap(services).moveCamera({ center, zoom: 15 }));

    await pressControl("Food");

    expect(searchPlaces.mock.calls[0][0].center).toEqual(center);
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

  describe("on the next visit", () => {
    beforeEach(async () => {
      await openSearch();
      await typeText("casino");
      fireEvent(screen.getByLabelText("Search places"), "submitEditing");
      await pressControl("Back");
      await pressControl(/Where to/);
    });

    test("a submitted text is listed as a recent search", () => {
      expect(screen.getByRole("button", { name: "casino" })).toBeVisible();
    });

    test("Clear removes the recent searches", async () => {
      await pressControl("Clear recent searches");

      expect(screen.queryByText("casino")).toBeNull();
    });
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
      await openSearch();
      await typeText("casino");
      await pressControl("Show on map");

      await pressAndroidBackButton();

      expect(screen.getByDisplayValue("casino")).toBeVisible();
    });
  }
});
