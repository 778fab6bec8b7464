import fc from "fast-check";

import { parseCoordinates } from "./parseCoordinates";

describe("parseCoordinates", () => {
  it.each([
    ["43.7384, 7.4246", 43.7384, 7.4246],
    ["43.7384,7.4246", 43.7384, 7.4246],
    ["43,7384, 7,4246", 43.7384, 7.4246],
    ["43,7384,7,4246", 43.7384, 7.4246],
    ["43,7384 7,4246", 43.7384, 7.4246],
    [" (−33.95; +151.14) ", -33.95, 151.14],
    ["33.95° S, 151.14° E", -33.95, 151.14],
    ["33.95s 151.14e", -33.95, 151.14],
    ["N 39.28 W 76.61", 39.28, -76.61],
    ["76.61 W, 39.28 N", 39.28, -76.61],
    [`43°44'18"N 7°25'30"E`, 43.738333, 7.425],
    ["43° 44.4′ N, 7° 25.5′ E", 43.74, 7.425],
    ["geo:43.7384,7.4246", 43.7384, 7.4246],
    ["geo:-33.95,151.14,12;u=35?z=17", -33.95, 151.14],
    ["geo:0,0?q=43.7384,7.4246(Casino)", 43.7384, 7.4246],
  ])("parses %s", (text, lat, lon) => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(lat, 5),
      lon: expect.closeTo(lon, 5),
    });
  });

  it.each([
    ["a latitude out of range", "91.5, 7.4"],
    ["a longitude out of range", "43.5, 181.2"],
    ["minutes out of range", "43°61'N 7°25'E"],
    ["two latitudes", "43.7 N, 7.4 S"],
    ["a single number", "43.7384"],
    ["house numbers", "12 14"],
    ["a grid address", "100 N 20 E"],
    ["a short grid address", "50 N 100 W"],
    ["a geo URI that holds an address", "geo:0,0?q=Main+Street"],
  ])("returns null for %s", (_description, text) => {
    expect(parseCoordinates(text)).toBeNull();
  });

  it("parses every position that is printed with decimals", () => {
    const createAngle = (limit) =>
      fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((n) => n / 1e4);
    fc.assert(
      fc.property(createAngle(90), createAngle(180), (lat, lon) => {
        expect(parseCoordinates(`${lat.toFixed(4)}, ${lon.toFixed(4)}`)).toEqual({ lat, lon });
      }),
      { seed: 1 },
    );
  });
});
