import { createExpression, featureFilter } from "@maplibre/maplibre-gl-style-spec";

import { createPlaceLayers } from "./places";
import { NAME } from "./text";

const TEXT_STYLE = { fontName: "Font", size: 12, color: "#000", haloColor: "#fff", haloWidth: 1 };

function evaluateExpression(expression, properties) {
  return createExpression(expression, "layers[0]").value.evaluate(
    { zoom: 18 },
    { type: 1, properties },
  );
}

function findPlaceIcons(properties, zoom = 18) {
  return createPlaceLayers(TEXT_STYLE)
    .filter((layer) => layer["source-layer"] === "poi")
    .filter((layer) =>
      featureFilter(layer.filter, "layers[0]").filter({ zoom }, { type: 1, properties }),
    )
    .map((layer) => evaluateExpression(layer.layout["icon-image"], properties));
}

test.each([
  ["tilemaker's only name", { "name:latin": "Rue Grimaldi" }, "Rue Grimaldi"],
  ["Planetiler's local name", { name: "Тверская", "name:latin": "Tverskaya" }, "Тверская"],
  ["a CJK name", { name: "渋谷", "name:latin": "Shibuya" }, "渋谷"],
  ["a Thai name", { name: "กรุงเทพ", "name:latin": "Bangkok" }, "กรุงเทพ"],
  [
    "the Latin name for a script without glyphs",
    { name: "თბილისი", "name:latin": "Tbilisi" },
    "Tbilisi",
  ],
  ["nothing for an unnamed feature", {}, ""],
])("a label shows %s", (_, properties, expectedText) => {
  expect(evaluateExpression(NAME, properties)).toBe(expectedText);
});

test.each([
  ["tilemaker", { class: "amenity", subclass: "restaurant" }, "place-food"],
  ["Planetiler", { class: "restaurant", subclass: "restaurant" }, "place-food"],
  ["Planetiler", { class: "atm", subclass: "atm" }, "place-money"],
  ["both", { class: "shop", subclass: "florist" }, "place-shop"],
  ["both", { class: "shop", subclass: "bakery" }, "place-cafe"],
  ["both", { class: "railway", subclass: "station" }, "place-rail"],
  ["both", { class: "railway", subclass: "tram_stop" }, "place-bus"],
])("a place from %s with %j has the icon %s", (_, properties, expectedIcon) => {
  expect(findPlaceIcons(properties)).toEqual([expectedIcon]);
});

test.each([
  [{ class: "barrier", subclass: "bollard" }],
  [{ class: "aerialway", subclass: "station" }],
  [{}],
])("a place with %j has no icon", (properties) => {
  expect(findPlaceIcons(properties)).toEqual([]);
});

test("a car park has no icon until zoom 17", () => {
  expect(findPlaceIcons({ class: "parking", subclass: "parking" }, 16)).toEqual([]);
});
