import { MAX_STREET_SHAPE_RADIUS_M } from "@/src/features/search/engine/format/placeRecord";
import { getDistanceToShapeM } from "@/src/features/search/engine/getDistanceToShapeM";
import { getDistanceM, offsetPosition, toCoordinate, toLatLon } from "@/src/utils/geo/spherical";

import { createStreetParts } from "./createStreetParts";

const ORIGIN = { lat: 0.01, lon: 9 };

function createWay(wayId, ...offsetsM) {
  const line = offsetsM.map((offsetM) => toCoordinate(offsetPosition(ORIGIN, 45, offsetM)));
  return { wayId, names: ["High Street"], line };
}

function getStreetIds(...ways) {
  return [...new Set(createStreetParts(ways).map(({ id }) => id))];
}

describe("createStreetParts", () => {
  it("joins a chain of ways into one street", () => {
    const ways = [createWay(3, 0, 900), createWay(2, 1800, 2700), createWay(5, 900, 1800)];
    expect(getStreetIds(...ways)).toEqual(["way/2"]);
  });

  it("keeps distant ways of one name apart", () => {
    expect(getStreetIds(createWay(1, 0, 200), createWay(2, 3000, 3200))).toEqual([
      "way/1",
      "way/2",
    ]);
  });

  it.each([[[]], [[0]], [[0, 0]]])(
    "skips a way with the offsets %j, which has no length",
    (offsetsM) => {
      expect(getStreetIds(createWay(1, ...offsetsM))).toEqual([]);
    },
  );

  it("keeps the shape of each part near its position", () => {
    const distancesM = createStreetParts([createWay(1, 0, 20_000)]).flatMap(({ position, shape }) =>
      shape.flat().map((point) => getDistanceM(position, toLatLon(point))),
    );
    expect(Math.max(...distancesM)).toBeLessThan(MAX_STREET_SHAPE_RADIUS_M);
  });

  it("positions a part on the street", () => {
    const line = [
      [9, 0.001],
      [9.002, 0.001],
      [9.002, 0.003],
    ];
    const [{ position }] = createStreetParts([{ wayId: 1, names: ["Bend"], line }]);
    expect(getDistanceToShapeM(position, [line])).toBeLessThan(0.1);
  });
});
