import fc from "fast-check";

import { toPosition } from "@/test/support/navigationFixtures";

import { findProjections, getPositionAt, measureLine, sliceLine } from "./measuredLine";
import { getDistanceM, projectOntoSegment, toCoordinate } from "./spherical";

const meters = fc.integer({ min: -8, max: 8 }).map((value) => value * 25);
const point = fc.tuple(meters, meters);
const line = fc.array(point, { minLength: 2, maxLength: 30 }).map(createLine);

function createLine(points) {
  return measureLine(points.map(toPosition).map(toCoordinate));
}

describe("findProjections", () => {
  it("finds the same minimum distance as a scan of every segment", () => {
    fc.assert(
      fc.property(line, point, (measuredLine, localPoint) => {
        const position = toPosition(localPoint);
        const { vertices } = measuredLine;
        const expectedDistancesM = vertices
          .slice(1)
          .map((end, index) => projectOntoSegment(position, vertices[index], end).distanceM)
          .filter((distanceM) => distanceM <= 42);

        const distancesM = findProjections(measuredLine, position, 42).map(
          (projection) => projection.distanceM,
        );

        expect(Math.min(...distancesM)).toBeCloseTo(Math.min(...expectedDistancesM), 2);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it("returns one projection for each pass of the line", () => {
    // prettier-ignore
    const outAndBack = createLine([[0, 0], [0, 90], [0, 110], [0, 500], [0, 0]]);

    const projections = findProjections(outAndBack, toPosition([10, 100]), 40);

    expect(projections.map(({ offsetM }) => Math.round(offsetM))).toEqual([100, 900]);
  });

  it("projects across the antimeridian", () => {
    // prettier-ignore
    const crossing = measureLine([[179.999, 0], [-179.999, 0]]);

    const [projection] = findProjections(crossing, { lat: 0.0001, lon: 180 }, 40);

    expect(projection.offsetM).toBeCloseTo(crossing.lengthM / 2, 1);
  });
});

describe("sliceLine", () => {
  it("returns a line as long as the range", () => {
    const fraction = fc.double({ min: 0, max: 1, noNaN: true });

    fc.assert(
      fc.property(line, fraction, fraction, (measuredLine, first, second) => {
        const fromM = Math.min(first, second) * measuredLine.lengthM;
        const toM = Math.max(first, second) * measuredLine.lengthM;

        const slice = measureLine(sliceLine(measuredLine, fromM, toM));

        expect(slice.lengthM).toBeCloseTo(toM - fromM, 1);
      }),
      { seed: 1 },
    );
  });
});

describe("getPositionAt", () => {
  it("clamps an offset beyond the end", () => {
    // prettier-ignore
    const position = getPositionAt(createLine([[0, 0], [0, 100]]), 500);

    expect(getDistanceM(position, toPosition([0, 100]))).toBeCloseTo(0);
  });
});
