import { formatOpeningHours } from "./openingHours";

test.each([
  ["24/7", "Open 24 hours"],
  ["Mo-Fr 09:00-12:00,14:00-18:00; Su off;", "Mon–Fri 09:00–12:00, 14:00–18:00\nSun closed"],
  ["Mo 09:00-12:00, Sa,Su 10:00-11:00", "Mon 09:00–12:00\nSat, Sun 10:00–11:00"],
  ["PH off", "Public holidays closed"],
  ['Sa "We open on-demand"', "Sat We open on-demand"],
  ["Apr-Sep sunrise-sunset", "Apr–Sep sunrise–sunset"],
])("formatOpeningHours formats %s", (openingHours, expected) => {
  expect(formatOpeningHours(openingHours)).toBe(expected);
});
