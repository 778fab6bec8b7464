import { createRouteOverlays } from "./routeOverlays";

function createRoute(geometry) {
  return { geometry, durationS: 360 };
}

// prettier-ignore
const STRAIGHT = createRoute([[0, 0], [0.1, 0]]);
// prettier-ignore
const DETOUR = createRoute([[0, 0], [0.07, 0], [0.08, 0.02], [0.09, 0], [0.1, 0]]);

const VIEW_SIZE = 360;

function getRouteIndexes(collection) {
  return collection.features.map((feature) => feature.properties.routeIndex);
}

test("the selected route is separated from the alternatives", () => {
  const overlays = createRouteOverlays([STRAIGHT, DETOUR], 1, VIEW_SIZE);

  expect(getRouteIndexes(overlays.route)).toEqual([1]);
  expect(getRouteIndexes(overlays.alternatives)).toEqual([0]);
});

test("each label has the duration and the selection of its route", () => {
  const { routeLabels } = createRouteOverlays([STRAIGHT, DETOUR], 1, VIEW_SIZE);

  expect(routeLabels.features.map((feature) => feature.properties)).toEqual([
    { routeIndex: 0, label: "6 min", isSelected: false },
    { routeIndex: 1, label: "6 min", isSelected: true },
  ]);
});

test("a label lies on the part of its route that no other route shares", () => {
  const { routeLabels } = createRouteOverlays([STRAIGHT, DETOUR], 0, VIEW_SIZE);

  const [straightLabel, detourLabel] = routeLabels.features.map((f) => f.geometry.coordinates);
  expect(straightLabel[0]).toBeCloseTo(0.08, 2);
  expect(detourLabel[1]).toBeGreaterThan(0.015);
});

test("on a small map, a label keeps clear of the pin", () => {
  const { routeLabels } = createRouteOverlays([STRAIGHT, DETOUR], 0, 100);

  expect(routeLabels.features[0].geometry.coordinates[0]).toBeLessThan(0.07);
});

test("on a small map, the selected route's label displaces one that it would overlap", () => {
  const { routeLabels } = createRouteOverlays([STRAIGHT, STRAIGHT], 1, 100);

  expect(getRouteIndexes(routeLabels)).toEqual([1]);
});

test("a route of zero length is labeled at its position", () => {
  const position = [7, 43];

  const { routeLabels } = createRouteOverlays([createRoute([position, position])], 0, VIEW_SIZE);

  expect(routeLabels.features[0].geometry.coordinates).toEqual(position);
});
