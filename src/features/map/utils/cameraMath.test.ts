import fc from "fast-check";

import { getCameraForBounds, getPitchForZoom } from "./cameraMath";
import { NO_PADDING } from "../constants/camera";

const SIZE = { width: 400, height: 800 };

function getMercatorY(lat) {
  return Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)) / (2 * Math.PI);
}

describe("getCameraForBounds", () => {
  it("fills the padded area along one axis and overflows neither", () => {
    const padding = { top: 100, right: 20, bottom: 400, left: 20 };
    const createDegreesArbitrary = (min, max) => fc.double({ min, max, noNaN: true });

    fc.assert(
      fc.property(
        createDegreesArbitrary(-170, 150),
        createDegreesArbitrary(-70, 50),
        createDegreesArbitrary(0.01, 20),
        createDegreesArbitrary(0.01, 20),
        (west, south, lonSpan, latSpan) => {
          const north = south + latSpan;
          const bounds = [west, south, west + lonSpan, north];
          const { center, zoom } = getCameraForBounds(bounds, SIZE, padding, 22);

          const worldSize = 512 * 2 ** zoom;
          const widthRatio = ((lonSpan / 360) * worldSize) / 360;
          const heightRatio = ((getMercatorY(north) - getMercatorY(center.lat)) * worldSize) / 150;
          expect(Math.max(widthRatio, heightRatio)).toBeCloseTo(1, 5);
        },
      ),
      { seed: 1 },
    );
  });

  it("centers bounds that cross the antimeridian on the short arc", () => {
    const { center } = getCameraForBounds([178, -1, -176, 1], SIZE, NO_PADDING, 17);
    expect(center.lon).toBeCloseTo(-179);
  });

  it("returns maxZoom for a single point", () => {
    expect(getCameraForBounds([7, 43, 7, 43], SIZE, NO_PADDING, 17).zoom).toBe(17);
  });

  it("returns a finite zoom when the padding exceeds the view", () => {
    const padding = { ...NO_PADDING, top: 500, bottom: 500 };
    expect(getCameraForBounds([7, 43, 8, 44], SIZE, padding, 17).zoom).toBeGreaterThan(0);
  });
});

describe("getPitchForZoom", () => {
  it.each([
    [3, 0],
    [15, 0],
    [17.5, 60],
    [19, 60],
  ])("returns, for zoom %d, %d degrees", (zoom, expectedPitch) => {
    expect(getPitchForZoom(zoom)).toBeCloseTo(expectedPitch);
  });

  it("rises by at most 4 degrees per tenth of a zoom level", () => {
    for (let zoom = 14; zoom < 19; zoom += 0.1) {
      const increase = getPitchForZoom(zoom + 0.1) - getPitchForZoom(zoom);
      expect(increase).toBeGreaterThanOrEqual(0);
      expect(increase).toBeLessThan(4);
    }
  });
});
