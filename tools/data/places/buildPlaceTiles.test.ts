import { MONACO_LANDMARKS } from "@/dev/fakes/monacoLandmarks";
import { getDistanceM } from "@/src/utils/geo/spherical";
import { createMemoryBuild, createSearchOver } from "@/test/support/placeFixtures";

import { buildPlaceTiles } from "./buildPlaceTiles";

const MONTE_CARLO = { lat: 43.7384, lon: 7.4246 };

describe("the place tiles of the sample city", () => {
  const build = createMemoryBuild();
  const placeSearch = createSearchOver(build);
  const searchPlaces = async (text) =>
    (await placeSearch.searchPlaces({ text, center: MONTE_CARLO })).places;

  beforeAll(() =>
    buildPlaceTiles({
      extractPath: "dev/sample/monaco.osm.pbf",
      writeTile: build.createTileWriter("places"),
      reportProgress: () => undefined,
    }),
  );

  it("list nearby cash machines by distance", async () => {
    const distancesM = (await searchPlaces("cash machine")).map((place) =>
      getDistanceM(MONTE_CARLO, place),
    );
    expect(distancesM[0]).toBeLessThan(200);
    expect(distancesM).toEqual([...distancesM].sort((a, b) => a - b));
  });

  it.each(MONACO_LANDMARKS.map(({ place }) => place))("hold $id, $name", async (landmark) => {
    const { id, name, category, lat, lon, kbId } = landmark;
    expect(await searchPlaces(name)).toContainEqual(
      expect.objectContaining({ id, name, category, lat, lon, kbId }),
    );
  });

  it("hold a street of many ways once", async () => {
    const streets = (await searchPlaces("Boulevard du Larvotto")).filter(
      ({ name, category }) => name === "Boulevard du Larvotto" && category === "street",
    );
    expect(streets).toHaveLength(1);
  });

  it("hold the address of a place as a result of its own", async () => {
    const [address] = await searchPlaces("jardin exotique 62");
    expect(address).toMatchObject({ name: "62 Boulevard du Jardin Exotique", category: "address" });
  });

  it("give a place without an address its street and town", async () => {
    const [museum] = await searchPlaces("musee oceano");
    expect(museum.address).toBe("Avenue Saint-Martin, Monaco");
  });

  it("name the street of a dropped pin", async () => {
    const [street] = await searchPlaces("Rue Grimaldi");
    expect(await placeSearch.findNearestAddress(street)).toContain("Rue Grimaldi, Monaco");
  });
});
