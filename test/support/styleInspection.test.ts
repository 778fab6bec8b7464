import { findNativeViolations, listSpriteNames } from "./styleInspection";

test.each([
  ["icon-overlap", { type: "symbol", layout: { "icon-overlap": "always" } }],
  ["data-driven line-dasharray", { type: "line", paint: { "line-dasharray": ["get", "dash"] } }],
  ["global-state", { type: "fill", filter: ["==", ["global-state", "mode"], 1] }],
])("reports %s as unsupported", (expectedViolation, layer) => {
  const style = { layers: [{ id: "layer", ...layer }] };

  expect(findNativeViolations(style)).toEqual([`layer: ${expectedViolation}`]);
});

test("lists the sprites of every branch", () => {
  const icon = ["match", ["get", "class"], ["a", "b"], "first", ["case", true, "second", "third"]];
  const style = {
    layers: [{ layout: { "icon-image": icon }, paint: { "fill-pattern": "fourth" } }],
  };

  expect(listSpriteNames(style)).toEqual(["first", "second", "third", "fourth"]);
});
