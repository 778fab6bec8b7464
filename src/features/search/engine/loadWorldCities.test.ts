import { CENTER, createIndexedPlace, createPlacesBuild } from "@/test/support/placeFixtures";

import { createPlaceSearch } from "./createPlaceSearch";
import { loadWorldCities } from "./loadWorldCities";

function createPlaceAt(name, lat, lon, fields) {
  const indexedPlace = createIndexedPlace(name, fields);
  return { ...indexedPlace, place: { ...indexedPlace.place, lat, lon } };
}

async function searchPlaces(text, indexedPlaces = [], getWorldCities = loadWorldCities) {
  const build = await createPlacesBuild(indexedPlaces);
  const placeSearch = createPlaceSearch({
    mapData: { getBuilds: async () => [build] },
    getWorldCities,
  });
  return (await placeSearch.searchPlaces({ text, center: CENTER })).places;
}

describe("the bundled world cities", () => {
  it.each([
    ["tokyo", "Tokyo", "Japan"],
    ["sao paulo", "São Paulo", "Brazil"],
    ["valencia venezuela", "Valencia", "Venezuela"],
    ["london uk", "London", "United Kingdom"],
    ["glasgow, scotland", "Glasgow", "United Kingdom"],
    ["birmingham usa", "Birmingham", "United States"],
    ["dubai uae", "Dubai", "United Arab Emirates"],
    ["vaduz", "Vaduz", "Liechtenstein"],
  ])("answer %s without map data", async (text, name, address) => {
    expect((await searchPlaces(text))[0]).toMatchObject({ name, address, category: "city" });
  });

  it("move a search to a city that the map data has no record of", async () => {
    const places = [
      createIndexedPlace("Local Chemist", { category: "pharmacy" }),
      createPlaceAt("Empire", 35.9, 14.51, { category: "pharmacy" }),
    ];
    expect(await searchPlaces("pharmacy Valletta", places)).toMatchObject([{ name: "Empire" }]);
  });

  it("rank below the same city in the map data", async () => {
    const fields = { category: "city", names: ["Москва", "Moscow"], importance: 1 };
    const names = (
      await searchPlaces("moscow", [createPlaceAt("Москва", 55.75, 37.62, fields)])
    ).map(({ name }) => name);
    expect(names).toEqual(["Москва"]);
  });

  it("are not loaded for a category", async () => {
    const getWorldCities = jest.fn(loadWorldCities);
    await searchPlaces("cash machine", [], getWorldCities);
    expect(getWorldCities).not.toHaveBeenCalled();
  });
});
