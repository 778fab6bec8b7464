import { createAreaParam, parseAreaParam } from "./areaParam";
import { getAreaKm2 } from "./regionGeometry";

test("createAreaParam proposes the whole of a wide view", () => {
  const bounds = [179, -18, -179, -15];

  expect(parseAreaParam(createAreaParam({ bounds, center: { lat: -16.5, lon: 180 } }))).toEqual(
    bounds,
  );
});

test("createAreaParam widens a street-level view to 5 by 5 km", () => {
  const viewport = { bounds: [7.42, 43.73, 7.425, 43.74], center: { lat: 43.735, lon: 7.4225 } };

  expect(getAreaKm2(parseAreaParam(createAreaParam(viewport)))).toBeCloseTo(25, 1);
});

test.each([undefined, "", "1,2,3", "a,b,c,d", "0,10,5,5", "0,0,200,1"])(
  "parseAreaParam(%j) is null",
  (param) => {
    expect(parseAreaParam(param)).toBeNull();
  },
);
