import { getRouteComparisons, getViaStreets } from "./routeSummary";

function createRouteWithStreets(...streets) {
  const geometry = [[0, 0]];
  for (const [, distanceM] of streets) geometry.push([0, geometry.at(-1)[1] + distanceM / 111_000]);
  return { geometry, streetNames: streets.map(([name], pointIndex) => ({ name, pointIndex })) };
}

function getLabels(...durationsS) {
  const routes = durationsS.map((durationS) => ({ durationS }));
  return getRouteComparisons(routes).map((comparison) => comparison.label);
}

test("a single route goes via the named street with the greatest total distance", () => {
  const route = createRouteWithStreets(["A", 200], ["", 900], ["B", 300], ["A", 200]);

  expect(getViaStreets([route])).toEqual(["A"]);
});

test("routes that share their longest street go via the streets that differ", () => {
  const routes = [
    createRouteWithStreets(["Shared", 900], ["A", 200]),
    createRouteWithStreets(["Shared", 900], ["B", 300]),
  ];

  expect(getViaStreets(routes)).toEqual(["A", "B"]);
});

test("a route without a named street has no via street", () => {
  expect(getViaStreets([createRouteWithStreets(["", 100])])).toEqual([undefined]);
});

test("differences equal those of the rounded minutes", () => {
  expect(getLabels(385, 395, 340)).toEqual(["Fastest", "+1 min", "Same time"]);
});

test("the first route is not labeled fastest when an alternative is faster", () => {
  expect(getLabels(600, 480)).toEqual(["Suggested", "−2 min"]);
});

test("a single route has no comparison", () => {
  expect(getLabels(600)).toEqual([]);
});
