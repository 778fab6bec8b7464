import { toRouteOrigin } from "./toRouteOrigin";

const POSITION = { lat: 43.7, lon: 7.4 };

it("toRouteOrigin keeps the heading at driving speed", () => {
  const origin = toRouteOrigin({ ...POSITION, speedMps: 14, headingDegrees: 90 });
  expect(origin).toEqual({ ...POSITION, headingDegrees: 90 });
});

it.each([1.4, undefined])("toRouteOrigin omits the heading when speedMps is %s", (speedMps) => {
  expect(toRouteOrigin({ ...POSITION, speedMps, headingDegrees: 90 })).toEqual(POSITION);
});
