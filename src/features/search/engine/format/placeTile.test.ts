import fc from "fast-check";

import { createIndexedPlace } from "@/test/support/placeFixtures";

import { encodePlaceTile, PlaceTile } from "./placeTile";

const createAngle = (limit) =>
  fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((units) => units / 1e7);
const text = fc.string({ unit: "grapheme", minLength: 1 });
const place = fc.record(
  {
    id: text,
    name: text,
    category: text,
    address: fc.string(),
    lat: createAngle(90),
    lon: createAngle(180),
    kbId: text,
    openingHours: text,
    phone: text,
    website: text,
  },
  { requiredKeys: ["id", "name", "category", "address", "lat", "lon"] },
);

const TILE_BYTES = encodePlaceTile([createIndexedPlace("Bakery")]);

describe("place tile", () => {
  it("keeps every field of every place", () => {
    fc.assert(
      fc.property(fc.array(place), (places) => {
        const indexedPlaces = places.map((item) => ({
          place: item,
          names: [item.name],
          importance: 0,
        }));
        const tile = new PlaceTile(encodePlaceTile(indexedPlaces));
        expect(places.map((_, index) => tile.readRecord(index).place)).toEqual(places);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  it("keeps the shape of a street", () => {
    const shape = [
      [
        [9, 47],
        [9.00123, 46.99877],
      ],
      [
        [8.999, 47.001],
        [9, 47],
      ],
    ];
    const tile = new PlaceTile(encodePlaceTile([createIndexedPlace("High Street", { shape })]));
    expect(tile.readRecord(0).shape).toEqual(shape);
  });

  it("keeps the child tiles", () => {
    const children = [{ zoom: 13, x: 4264, y: 2987 }];
    expect(new PlaceTile(encodePlaceTile([], children)).children).toEqual(children);
  });

  it("decodes bytes at an unaligned offset", () => {
    const bytes = Uint8Array.of(0, ...TILE_BYTES).subarray(1);
    expect(new PlaceTile(bytes).readRecord(0).place.name).toBe("Bakery");
  });

  it("rejects another version", () => {
    const bytes = TILE_BYTES.map((byte, index) => (index === 4 ? byte + 1 : byte));
    expect(() => new PlaceTile(bytes)).toThrow(
      expect.objectContaining({ code: "unsupportedVersion" }),
    );
  });

  it("rejects every truncation", () => {
    for (let length = 0; length < TILE_BYTES.length; length++) {
      expect(() => new PlaceTile(TILE_BYTES.slice(0, length))).toThrow(
        expect.objectContaining({ code: "corrupt" }),
      );
    }
  });
});
