import { parsePlaceParams, toPlaceParams } from "./placeParams";

const MUSEUM = {
  id: "way/1",
  name: "Musée océanographique",
  category: "museum",
  lat: 43.7307,
  lon: 7.4256,
  address: "",
  kbId: "Q1",
  website: "https://example.org/a%20b?c=1&d=2",
};

test("a place is unchanged by a round trip through params", () => {
  expect(parsePlaceParams(toPlaceParams(MUSEUM))).toEqual({ kind: "place", place: MUSEUM });
});

test("coordinates alone are a position", () => {
  expect(parsePlaceParams({ lat: "0", lon: "-180" })).toEqual({
    kind: "position",
    position: { lat: 0, lon: -180 },
  });
});

test("coordinates with a name are a named position", () => {
  expect(parsePlaceParams({ lat: "1", lon: "2", name: "Café" })).toMatchObject({
    kind: "position",
    name: "Café",
  });
});

test.each([
  ["missing coordinates", {}],
  ["an empty latitude", { lat: " ", lon: "2" }],
  ["a non-numeric latitude", { lat: "north", lon: "2" }],
  ["a latitude out of range", { lat: "90.1", lon: "2" }],
  ["an infinite longitude", { lat: "1", lon: "Infinity" }],
  ["a repeated param", { lat: ["1", "2"], lon: "2" }],
  ["an oversized name", { lat: "1", lon: "2", name: "a".repeat(1001) }],
])("parsePlaceParams rejects %s", (_description, params) => {
  expect(parsePlaceParams(params)).toBeNull();
});
