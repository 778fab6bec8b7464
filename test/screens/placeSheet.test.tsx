import { Image } from "expo-image";
import { openURL } from "expo-linking";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { MONACO_LANDMARKS } from "@/dev/fakes/monacoLandmarks";
import { getSavedPlacesStore } from "@/src/features/place/storage/savedPlacesStore";
import { toPlaceParams } from "@/src/features/place/utils/placeParams";
import { advanceTime } from "@/test/support/advanceTime";
import { openScreen, pressControl } from "@/test/support/screenActions";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openURL: jest.fn(async () => true),
}));

const CASINO = MONACO_LANDMARKS[0].place;
const CASINO_DESCRIPTION = MONACO_LANDMARKS[0].description;

describe("Place Sheet", () => {
  const openPlace = (params, options) => openScreen({ pathname: "/place", params }, options);

  test("a place shows its name, category, distance and address", async () => {
    await openPlace(toPlaceParams(CASINO));

    expect(screen.getByText(CASINO.name)).toBeVisible();
    expect(screen.getByText("Casino · 870 m away")).toBeVisible();
    expect(screen.getByLabelText("Address: Place du Casino, Monaco")).toBeVisible();
  });

  test("a place without knowledge base details shows the basic fields only", async () => {
    const placeDetails = { getDescription: async () => null };
    await openPlace(toPlaceParams(CASINO), { services: { placeDetails } });

    expect(screen.getByText(CASINO.name)).toBeVisible();
    expect(screen.queryByText(CASINO_DESCRIPTION)).toBeNull();
  });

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

  test("Unsave removes a saved place", async () => {
    const { services } = await openPlace(toPlaceParams(CASINO));
    await pressControl("Save");

    await pressControl("Unsave");

    expect(getSavedPlacesStore(services).getState()).toEqual([]);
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
