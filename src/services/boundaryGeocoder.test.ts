import { borders } from "@rapideditor/country-coder";

import { getCountryName } from "@/src/features/journey/data/countryNames";

import { boundaryGeocoder } from "./boundaryGeocoder";

test.each([
  ["Monaco", 43.7343, 7.4196, "MC"],
  ["Vatican City", 41.9029, 12.4534, "VA"],
  ["Paris", 48.8566, 2.3522, "FR"],
  ["Hong Kong", 22.3, 114.17, "HK"],
  ["Puerto Rico", 18.4, -66.1, "PR"],
  ["Simferopol", 44.95, 34.1, "UA"],
  ["Kyrenia", 35.33, 33.32, "CY"],
  ["Gran Canaria", 28.1, -15.43, "ES"],
  ["Pristina", 42.66, 21.16, "XK"],
  ["Taveuni, east of 180°", -16.8, -179.95, "FJ"],
  ["the mid-Atlantic", 30, -40, null],
])("%s is coded as in ISO 3166-1", (_name, lat, lon, expectedCode) => {
  expect(boundaryGeocoder.findCountryCode({ lat, lon })).toBe(expectedCode);
});

test("every code in the boundary file has a name", () => {
  const codes = borders.features
    .map((feature) => feature.properties)
    .filter(({ iso1A2, isoStatus }) => iso1A2 && isoStatus !== "excRes")
    .map(({ iso1A2 }) => iso1A2);

  expect(codes.length).toBeGreaterThan(240);
  expect(codes.filter((code) => getCountryName(code) === code)).toEqual([]);
});
