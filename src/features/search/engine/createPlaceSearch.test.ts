import fc from "fast-check";

import { MapDataError } from "@/src/api/mapDataError";
import { getDistanceM, offsetPosition, toCoordinate } from "@/src/utils/geo/spherical";
import {
  CENTER,
  createIndexedPlace,
  createPlacesBuild,
  createSearchOver,
} from "@/test/support/placeFixtures";

import { createPlaceSearch } from "./createPlaceSearch";

const SAVED_PLACE = {
  id: "pin/1",
  name: "Grandma’s house",
  category: "droppedPin",
  ...CENTER,
  address: "",
  savedAt: 5,
};

/** One tile holds the castle, and its children hold the cafés. */
function createTwoLevelBuild(buildId) {
  const places = [
    createIndexedPlace("Linden Castle", { category: "castle", importance: 0.6 }),
    createIndexedPlace("Linden Café", { category: "cafe", eastM: 100 }),
  ];
  return createPlacesBuild(places, { tileCapacity: 1, buildId });
}

function getNames({ places }) {
  return places.map(({ name }) => name);
}

describe("searchPlaces", () => {
  const query = { text: "linden", center: CENTER };

  it("returns a pin for coordinates", async () => {
    const text = "33.95° S, 151.14° E";
    const { places } = await createSearchOver().searchPlaces({ ...query, text });
    expect(places).toMatchObject([{ category: "droppedPin", lat: -33.95, lon: 151.14 }]);
  });

  it("reads no tile for coordinates", async () => {
    const build = await createTwoLevelBuild();
    await createSearchOver(build).searchPlaces({ ...query, text: "33.95° S, 151.14° E" });
    expect(build.readTile).not.toHaveBeenCalled();
  });

  it("rejects text over 100 characters", async () => {
    const search = createSearchOver().searchPlaces({ ...query, text: "a".repeat(101) });
    await expect(search).rejects.toThrow("text has 101 characters; the limit is 100");
  });

  it("accepts any text", async () => {
    const placeSearch = createSearchOver(await createTwoLevelBuild());
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: "binary", maxLength: 50 }), async (text) => {
        expect((await placeSearch.searchPlaces({ ...query, text })).isLimited).toBe(false);
      }),
      { seed: 1 },
    );
  });

  it("reports the places of the first tile before it reads the next", async () => {
    const onPartialResults = jest.fn();
    const placeSearch = createSearchOver(await createTwoLevelBuild());
    const results = await placeSearch.searchPlaces(query, { onPartialResults });
    expect(onPartialResults.mock.calls.map(([partial]) => getNames(partial))).toEqual([
      ["Linden Castle"],
    ]);
    expect(getNames(results)).toEqual(["Linden Castle", "Linden Café"]);
  });

  it("reads each tile once for concurrent and later searches", async () => {
    const build = await createTwoLevelBuild();
    const placeSearch = createSearchOver(build);
    await Promise.all([placeSearch.searchPlaces(query), placeSearch.searchPlaces(query)]);
    await placeSearch.searchPlaces(query);
    expect(build.readTile).toHaveBeenCalledTimes(build.tiles.size);
  });

  it("rejects once aborted", async () => {
    const controller = new AbortController();
    const placeSearch = createSearchOver(await createTwoLevelBuild());
    const search = placeSearch.searchPlaces(query, { signal: controller.signal });
    controller.abort();
    await expect(search).rejects.toThrow("aborted");
  });

  it("returns limited results from the reachable tiles", async () => {
    const build = await createTwoLevelBuild();
    build.isReachable = ({ zoom }) => zoom === 0;
    const results = await createSearchOver(build).searchPlaces(query);
    expect(results).toMatchObject({ isLimited: true, places: [{ name: "Linden Castle" }] });
  });

  it("reads an unreachable tile again in the next search", async () => {
    const build = await createTwoLevelBuild();
    const placeSearch = createSearchOver(build);
    build.isReachable = () => false;
    await placeSearch.searchPlaces(query);
    build.isReachable = () => true;
    expect((await placeSearch.searchPlaces(query)).places).toHaveLength(2);
  });

  it("uses an older build that holds more of the area", async () => {
    const [hostedBuild, storedBuild] = [
      await createTwoLevelBuild("new"),
      await createTwoLevelBuild("old"),
    ];
    hostedBuild.isReachable = ({ zoom }) => zoom === 0;
    const results = await createSearchOver(hostedBuild, storedBuild).searchPlaces(query);
    expect(results.places).toHaveLength(2);
  });

  it("uses an older build when the preferred one has another tile version", async () => {
    const hostedBuild = await createTwoLevelBuild("new");
    for (const bytes of hostedBuild.tiles.values()) bytes[4] = 99;
    const placeSearch = createSearchOver(hostedBuild, await createTwoLevelBuild("old"));
    expect((await placeSearch.searchPlaces(query)).places).toHaveLength(2);
  });

  it("searches the saved places when there is no build", async () => {
    const getBuilds = () => Promise.reject(new MapDataError("unreachable", "offline"));
    const placeSearch = createPlaceSearch({ mapData: { getBuilds } });
    const results = await placeSearch.searchPlaces({
      ...query,
      text: "grandm",
      savedPlaces: [SAVED_PLACE],
    });
    expect(results).toMatchObject({ isLimited: true, places: [SAVED_PLACE] });
  });

  it("finds a saved pin by its address", async () => {
    const savedPlaces = [{ ...SAVED_PLACE, name: "Dropped pin", address: "Near 5 Mill Lane" }];
    const placeSearch = createSearchOver(await createTwoLevelBuild());
    const { places } = await placeSearch.searchPlaces({ ...query, text: "mill lane", savedPlaces });
    expect(places).toEqual(savedPlaces);
  });

  it("lists a saved place that the tiles also hold once", async () => {
    const indexedPlace = createIndexedPlace("Linden Café");
    const savedPlace = { ...indexedPlace.place, savedAt: 5 };
    const placeSearch = createSearchOver(await createPlacesBuild([indexedPlace]));
    const { places } = await placeSearch.searchPlaces({ ...query, savedPlaces: [savedPlace] });
    expect(places).toEqual([savedPlace]);
  });

  it("rejects when a tile is corrupt", async () => {
    const build = await createTwoLevelBuild();
    build.tiles.set("places/0/0/0", new TextEncoder().encode("<html></html>"));
    await expect(createSearchOver(build).searchPlaces(query)).rejects.toMatchObject({
      code: "corrupt",
    });
  });

  it.each([
    ["in Europe", CENTER],
    ["across the antimeridian", { lat: -16.8, lon: 179.99 }],
  ])(
    "finds the nearest places of a category in a deep pyramid %s",
    async (_description, origin) => {
      const indexedPlaces = Array.from({ length: 300 }, (_, index) => {
        const { place, ...fields } = createIndexedPlace(`Till ${index}`, { category: "atm" });
        const position = offsetPosition(origin, index * 137.5, 70 * index);
        return { ...fields, place: { ...place, ...position }, importance: (index % 7) / 7 };
      });
      const center = offsetPosition(origin, 80, 4000);
      const expectedIds = indexedPlaces
        .map(({ place }) => place)
        .sort((a, b) => getDistanceM(center, a) - getDistanceM(center, b))
        .slice(0, 30)
        .map(({ id }) => id);

      const placeSearch = createSearchOver(
        await createPlacesBuild(indexedPlaces, { tileCapacity: 8 }),
      );
      const { places } = await placeSearch.searchPlaces({ text: "atm", center });
      expect(places.map(({ id }) => id)).toEqual(expectedIds);
    },
  );
});

describe("findNearestAddress", () => {
  function createStreet(name, northM, eastM) {
    const start = offsetPosition(CENTER, 0, northM);
    const shape = [[start, offsetPosition(start, 90, 600)].map(toCoordinate)];
    return createIndexedPlace(name, { category: "street", eastM, shape });
  }

  const house = createIndexedPlace("5 Near Road", { category: "address", eastM: 500 });
  house.place.address = "Ashby";
  const places = [house, createStreet("Near Road", 10, 400), createStreet("Far Road", 60, 0)];

  async function findAddress(eastM) {
    const placeSearch = createSearchOver(await createPlacesBuild(places));
    return placeSearch.findNearestAddress(offsetPosition(CENTER, 90, eastM));
  }

  it("returns a house next to the position", async () => {
    expect(await findAddress(480)).toBe("5 Near Road, Ashby");
  });

  it("returns the street whose line is nearest when no house is near", async () => {
    expect(await findAddress(20)).toBe("Near Road");
  });

  it("returns null far from every street", async () => {
    expect(await findAddress(1000)).toBeNull();
  });
});

describe("findAreaName", () => {
  const street = createIndexedPlace("Mill Lane", {
    category: "street",
    shape: [
      [
        [9, 47],
        [9.001, 47],
      ],
    ],
  });
  street.place.address = "Ashby";

  async function findAreaName(indexedPlaces) {
    return createSearchOver(await createPlacesBuild(indexedPlaces)).findAreaName(CENTER);
  }

  it("returns a neighborhood that is near", async () => {
    const neighborhood = createIndexedPlace("Old Town", { category: "neighborhood", eastM: 900 });
    expect(await findAreaName([street, neighborhood])).toBe("Old Town");
  });

  it("returns the town of the nearest street when no neighborhood is near", async () => {
    const neighborhood = createIndexedPlace("Old Town", { category: "neighborhood", eastM: 3000 });
    expect(await findAreaName([street, neighborhood])).toBe("Ashby");
  });

  it("returns null far from both", async () => {
    expect(await findAreaName([])).toBeNull();
  });
});

describe("findPlaceAt", () => {
  const places = [
    createIndexedPlace("Spar Express"),
    createIndexedPlace("Spar", { id: "node/near", eastM: 20 }),
    createIndexedPlace("Spar", { id: "node/far", eastM: 200, importance: 0.9 }),
  ];

  it("returns the nearest place of that name", async () => {
    const placeSearch = createSearchOver(await createPlacesBuild(places));
    expect(await placeSearch.findPlaceAt(CENTER, "Spar")).toMatchObject({ id: "node/near" });
  });

  it("returns null when no place of that name is near", async () => {
    const placeSearch = createSearchOver(await createPlacesBuild(places));
    expect(await placeSearch.findPlaceAt(offsetPosition(CENTER, 0, 2000), "Spar")).toBeNull();
  });
});
