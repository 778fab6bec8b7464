import { getLocales } from "expo-localization";

import { getDefaultUnits } from "./getDefaultUnits";

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));

test.each([
  ["metric", "metric"],
  ["us", "imperial"],
  ["uk", "imperial"],
  [null, "metric"],
])("getDefaultUnits maps the measurement system %s to %s", (measurementSystem, expectedUnits) => {
  getLocales.mockReturnValue([{ measurementSystem }]);

  expect(getDefaultUnits()).toBe(expectedUnits);
});
