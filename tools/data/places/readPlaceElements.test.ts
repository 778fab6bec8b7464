import path from "node:path";

import { createMemoryBuild, createSearchOver } from "@/test/support/placeFixtures";
import { writeOsmFile } from "@/test/support/routing/writeOsmFile";
import { setUpTemporaryDirectories } from "@/test/support/temporaryDirectory";

import { buildPlaceTiles } from "./buildPlaceTiles";

const createDirectory = setUpTemporaryDirectories();

const BERLIN = { lat: 52.5, lon: 13.4 };
const CORNERS = [
  [0, 0],
  [0, 0.002],
  [0.002, 0.002],
  [0.002, 0],
].map(([north, east], index) => ({
  type: "node",
  id: index + 1,
  lat: BERLIN.lat + north,
  lon: BERLIN.lon + east,
}));
const CENTER_OF_CORNERS = { lat: expect.closeTo(52.501, 6), lon: expect.closeTo(13.401, 6) };

const createNode = (tags) => ({ type: "node", id: 10, lat: 52.5001, lon: 13.401, tags });
const createWay = (tags, refs = [1, 2, 3, 4, 1]) => ({ type: "way", id: 20, refs, tags });
const createRelation = (tags, members = [{ type: "way", ref: 20, role: "outer" }]) => ({
  type: "relation",
  id: 30,
  members,
  tags,
});

async function createExtractSearch(elements) {
  const extractPath = path.join(createDirectory(), "extract.osm.pbf");
  writeOsmFile(extractPath, elements);
  const build = createMemoryBuild();
  const writeTile = build.createTileWriter("places");
  await buildPlaceTiles({ extractPath, writeTile, reportProgress: () => undefined });
  return createSearchOver(build);
}

async function searchExtract(elements, text) {
  const placeSearch = await createExtractSearch(elements);
  return (await placeSearch.searchPlaces({ text, center: BERLIN })).places;
}

describe("an extract's places", () => {
  const MUSEUM = { name: "Pergamon", tourism: "museum" };

  it("include an area, at its center", async () => {
    const places = await searchExtract([...CORNERS, createWay(MUSEUM)], "pergamon");
    expect(places).toMatchObject([{ id: "way/20", ...CENTER_OF_CORNERS }]);
  });

  it("include a multipolygon, in a file that is not sorted", async () => {
    const elements = [createRelation({ type: "multipolygon", ...MUSEUM }), createWay(), ...CORNERS];
    expect(await searchExtract(elements, "pergamon")).toMatchObject([
      { id: "relation/30", ...CENTER_OF_CORNERS },
    ]);
  });

  it("include a way that lacks some of its nodes", async () => {
    const places = await searchExtract(
      [...CORNERS, createWay(MUSEUM, [1, 98, 3, 99, 1])],
      "pergamon",
    );
    expect(places).toMatchObject([CENTER_OF_CORNERS]);
  });

  it.each([[MUSEUM], [{ name: "Pergamon", highway: "residential" }]])(
    "leave out %j when all its nodes are missing",
    async (tags) => {
      expect(await searchExtract([...CORNERS, createWay(tags, [98, 99])], "pergamon")).toEqual([]);
    },
  );

  it("are found by brand", async () => {
    const node = createNode({ name: "Tankstelle Mitte", brand: "Aral", amenity: "fuel" });
    expect(await searchExtract([node], "aral")).toMatchObject([{ name: "Tankstelle Mitte" }]);
  });

  it("include a house whose street comes from a relation, in the country's order", async () => {
    const members = [{ type: "node", ref: 10, role: "house" }];
    const street = createRelation({ type: "associatedStreet", name: "Goethestraße" }, members);
    const places = await searchExtract(
      [createNode({ "addr:housenumber": "5" }), street],
      "goethe str 5",
    );
    expect(places).toMatchObject([{ name: "Goethestraße 5", category: "address" }]);
  });

  it("take their town from the municipality that contains them", async () => {
    const tags = { type: "boundary", boundary: "administrative", admin_level: "8", name: "Mitte" };
    const elements = [...CORNERS, createNode(MUSEUM), createWay(), createRelation(tags)];
    expect(await searchExtract(elements, "pergamon")).toMatchObject([{ address: "Mitte" }]);
  });

  it.each([
    [{ highway: "residential" }, "Bodestraße"],
    [{ highway: "primary", tunnel: "yes" }, ""],
  ])("next to a way tagged %j have the address %j", async (tags, address) => {
    const elements = [
      ...CORNERS,
      createNode(MUSEUM),
      createWay({ name: "Bodestraße", ...tags }, [1, 2]),
    ];
    expect(await searchExtract(elements, "pergamon")).toMatchObject([{ address }]);
  });
});

describe("road numbers", () => {
  const createRoad = (tags) => [...CORNERS, createWay({ highway: "primary", ...tags }, [1, 2])];

  it.each([
    ["I 95", "I-95", "I 95"],
    ["I 95", "i95", "I 95"],
    ["M25", "m 25", "M25"],
    ["A 5;E 35", "e35", "E 35"],
    ["28", "route 28", "Route 28"],
  ])("find a road with the ref %s by %s as %s", async (ref, text, name) => {
    expect(await searchExtract(createRoad({ ref }), text)).toMatchObject([{ name }]);
  });

  it("have another id than the street that they follow", async () => {
    const elements = createRoad({ ref: "B 1", name: "Leipziger Straße" });
    const [road] = await searchExtract(elements, "B 1");
    const [street] = await searchExtract(elements, "Leipziger Straße");
    expect(road.id).not.toBe(street.id);
  });

  it("are not the address of a dropped pin", async () => {
    const placeSearch = await createExtractSearch(createRoad({ ref: "B 1" }));
    expect(await placeSearch.findNearestAddress(BERLIN)).toBeNull();
  });

  it("are not indexed for a path", async () => {
    expect(await searchExtract(createRoad({ highway: "path", ref: "E 1" }), "E 1")).toEqual([]);
  });
});

describe("a postcode", () => {
  const createHouse = (corner, city) => ({
    ...corner,
    tags: {
      "addr:housenumber": String(corner.id),
      "addr:street": "Bodestraße",
      "addr:postcode": "10178",
      "addr:city": city,
    },
  });

  it("is one result, at the center of its addresses", async () => {
    const houses = CORNERS.map((corner) => createHouse(corner, "Berlin"));
    expect(await searchExtract(houses, "10178")).toMatchObject([
      { name: "10178", category: "postcode", address: "Berlin", ...CENTER_OF_CORNERS },
    ]);
  });

  it("has a result for each town that uses it", async () => {
    const houses = [createHouse(CORNERS[0], "Berlin"), createHouse(CORNERS[2], "Bernau")];
    const places = await searchExtract(houses, "10178");
    expect(places.map(({ address }) => address)).toEqual(["Berlin", "Bernau"]);
  });
});

it.each([
  ["church", "christian"],
  ["mosque", "muslim"],
  ["synagogue", "jewish"],
])("the query %s finds only the %s place of worship", async (text, expectedReligion) => {
  const nodes = ["christian", "muslim", "jewish"].map((religion, index) => ({
    ...CORNERS[index],
    tags: { amenity: "place_of_worship", religion, name: religion },
  }));
  expect(await searchExtract(nodes, text)).toMatchObject([{ name: expectedReligion }]);
});
