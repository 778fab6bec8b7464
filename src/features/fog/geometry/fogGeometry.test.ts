import fc from "fast-check";

import { getBoundsAround } from "@/src/utils/geo/bounds";
import { offsetPosition } from "@/src/utils/geo/spherical";
import { createStore } from "@/src/utils/store";
import { createTestEnvironment } from "@/test/support/createTestEnvironment";
import { getFogOpacityAt } from "@/test/support/getFogOpacityAt";

import { startFogUpdates } from "./startFogUpdates";
import { getExploredCells } from "../data/exploredCells";
import { getCellsAround, insertExploredCells } from "../data/exploredCellsTable";

const MONACO = { lat: 43.7343, lon: 7.4196 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 10 };

const positionArbitrary = fc.record({
  lat: fc.integer({ min: -70e5, max: 70e5 }).map((value) => value / 1e5),
  lon: fc.oneof(
    fc.integer({ min: -179e5, max: 179e5 }).map((value) => value / 1e5),
    fc.constantFrom(-180, -179.9995, 179.9995),
  ),
});

/** Time slicing yields through timers, so an update may take several macrotasks. */
async function waitForUpdates(setData, expectedCallCount) {
  while (setData.mock.calls.length < expectedCallCount) await new Promise(setImmediate);
  return setData.mock.lastCall[0];
}

async function createFixture({ center = MONACO, radiusM = 600, explored = [center], isThin } = {}) {
  const { services, deviceStatus } = createTestEnvironment();
  const exploredCells = getExploredCells(services);
  async function explorePositions(exploredPositions) {
    const cells = getCellsAround(exploredPositions.map((position) => ({ ...position, ts: 0 })));
    await services.database.runTransaction((transaction) =>
      insertExploredCells(transaction, cells),
    );
    exploredCells.publishChange();
  }
  await explorePositions(explored);

  const viewport = createStore({ bounds: getBoundsAround(center, radiusM) });
  const setData = jest.fn();
  const { isForeground } = deviceStatus;
  startFogUpdates({
    exploredCells,
    viewport,
    isThin: createStore(!!isThin),
    isForeground,
    setData,
  });
  const fog = await waitForUpdates(setData, 2);
  return { fog, setData, viewport, isForeground, explorePositions };
}

function getRing(center, radiusM) {
  return Array.from({ length: 24 }, (_, index) => offsetPosition(center, index * 15 + 1, radiusM));
}

test("the first data is solid fog", async () => {
  const { setData } = await createFixture();

  expect(getFogOpacityAt(setData.mock.calls[0][0], MONACO)).toBe(1);
});

test("an explored position is clear", async () => {
  const property = fc.asyncProperty(positionArbitrary, async (center) => {
    const { fog } = await createFixture({ center });
    expect(getFogOpacityAt(fog, center)).toBe(0);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test("unexplored positions are solid inside and outside the viewport", async () => {
  const property = fc.asyncProperty(positionArbitrary, async (center) => {
    const { fog } = await createFixture({ center });
    const probes = [600, 900, 1500, 50_000, 1_000_000].flatMap((radiusM) =>
      getRing(center, radiusM),
    );
    expect(new Set(probes.map((probe) => getFogOpacityAt(fog, probe)))).toEqual(new Set([1]));
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test("thin fog has one opacity, so chunks neither overlap nor leave gaps", async () => {
  const property = fc.asyncProperty(positionArbitrary, async (center) => {
    const { fog } = await createFixture({ center, isThin: true });
    for (const probe of [600, 800, 1100, 3000].flatMap((radiusM) => getRing(center, radiusM))) {
      expect(getFogOpacityAt(fog, probe)).toBeCloseTo(0.3);
    }
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test("the edge rises through several opacities", async () => {
  const { fog } = await createFixture({ radiusM: 400 });

  const opacities = Array.from({ length: 200 }, (_, index) =>
    getFogOpacityAt(fog, offsetPosition(MONACO, 0, index * 2)),
  );

  expect(new Set(opacities).size).toBe(11);
});

test("thin fog never gets thinner away from an opening", async () => {
  const { fog } = await createFixture({ radiusM: 400, isThin: true });

  for (let bearing = 1; bearing < 360; bearing += 15) {
    const opacities = Array.from({ length: 100 }, (_, index) =>
      getFogOpacityAt(fog, offsetPosition(MONACO, bearing, index * 5)).toFixed(6),
    );
    expect(opacities).toEqual([...opacities].sort());
  }
});

test("solid fog is drawn once", async () => {
  const { fog } = await createFixture({ radiusM: 400 });

  for (const probe of getRing(MONACO, 450)) {
    const fills = fog.features.filter((fill) => getFogOpacityAt({ features: [fill] }, probe) > 0);
    expect(fills).toHaveLength(1);
  }
});

test("a travelled line shows at country zoom", async () => {
  const line = Array.from({ length: 1000 }, (_, index) => offsetPosition(MONACO, 0, index * 200));

  const { fog } = await createFixture({ radiusM: 400_000, explored: line });

  expect(getFogOpacityAt(fog, line[500])).toBeLessThan(0.3);
});

test("a new cell clears the fog", async () => {
  const { setData, explorePositions } = await createFixture();
  const position = offsetPosition(MONACO, 90, 500);

  await explorePositions([position]);

  expect(getFogOpacityAt(await waitForUpdates(setData, 3), position)).toBe(0);
});

test("a pan to an explored area clears it", async () => {
  const position = offsetPosition(MONACO, 90, 20_000);
  const { setData, viewport } = await createFixture({ explored: [MONACO, position] });

  viewport.setState({ bounds: getBoundsAround(position, 600) });

  expect(getFogOpacityAt(await waitForUpdates(setData, 3), position)).toBe(0);
});

test("cells explored in the background are drawn in one update on return", async () => {
  const { setData, isForeground, explorePositions } = await createFixture();
  const path = [300, 500].map((distanceM) => offsetPosition(MONACO, 90, distanceM));
  isForeground.setState(false);
  for (const position of path) await explorePositions([position]);

  isForeground.setState(true);

  expect(getFogOpacityAt(await waitForUpdates(setData, 3), path[1])).toBe(0);
  expect(setData).toHaveBeenCalledTimes(3);
});
