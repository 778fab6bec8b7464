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

async function searchExtract(elements, text) {
  const extractPath = path.join(createDirectory(), "extract.osm.pbf");
  writeOsmFile(extractPath, elements);
  const build = createMemoryBuild();
  const writeTile = build.createTileWriter("places");
  await buildPlaceTiles({ extractPath, writeTile, reportProgress: () => undefined });
  return (await createSearchOver(build).searchPlaces({ text, center: BERLIN })).places;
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
