import { loadAsciiMap } from "@/test/support/routing/testRouter";

const BLOCK = {
  drawing: `
    a-1-2-b
    |     |
    d-----c`,
};

it("starts and ends at the nearest points inside edges", async () => {
  const { findRoute } = await loadAsciiMap({
    drawing: `
        1     2
      a-----b----c`,
    ways: { ab: {}, bc: {} },
  });
  expect((await findRoute("1", "2")).distanceM).toBeCloseTo(300, 0);
});

it("routes directly between two points of one edge", async () => {
  const { findNodes } = await loadAsciiMap({ ...BLOCK, ways: { ab: {}, bcda: {} } });
  expect(await findNodes("2", "1")).toBe("21");
});

it("goes around the block to a point behind the origin on a one-way edge", async () => {
  const { findNodes } = await loadAsciiMap({ ...BLOCK, ways: { ab: { oneway: "yes" }, bcda: {} } });
  expect(await findNodes("2", "1")).toBe("2bcda1");
});

it("goes around a closed one-way way", async () => {
  const { findNodes } = await loadAsciiMap({ ...BLOCK, ways: { abcda: { oneway: "yes" } } });
  expect(await findNodes("2", "1")).toBe("2bcda1");
});

it("returns a route of two points and no length when both ends are equal", async () => {
  const { findRoute } = await loadAsciiMap({ ...BLOCK, ways: { ab: {}, bcda: {} } });
  const { geometry, distanceM, steps } = await findRoute("1", "1");
  expect([geometry.length, distanceM]).toEqual([2, 0]);
  expect(steps.map(({ maneuver }) => maneuver)).toEqual(["depart", "arrive"]);
});

it.each([
  ["drive", "2bcda1"],
  ["cycle", "2bcda1"],
  ["walk", "21"],
])("with an eastward heading, routes mode %s along %s", async (mode, expectedNodes) => {
  const { findNodes } = await loadAsciiMap({ ...BLOCK, ways: { ab: {}, bcda: {} } });
  expect(await findNodes("2", "1", mode, 90)).toBe(expectedNodes);
});

it("picks the carriageway that matches the heading over a nearer one", async () => {
  const { findNodes } = await loadAsciiMap({
    drawing: `
      b----1----a
      c----2-3--d`,
    cellSizeM: 12,
    ways: { abcda: { oneway: "yes" } },
  });
  expect(await findNodes("1", "3", "drive", 90)).toBe("23");
});

it("ignores a heading that no road allows", async () => {
  const { findNodes } = await loadAsciiMap({ ...BLOCK, ways: { abcda: { oneway: "yes" } } });
  expect(await findNodes("1", "2", "drive", 270)).toBe("12");
});

it("starts against the heading when the road ahead has no exit", async () => {
  const { findNodes } = await loadAsciiMap({
    drawing: `
      a--1--b--c
      e-----d`,
    ways: { ab: {}, bc: { oneway: "yes" }, bdea: {} },
    restrictions: [{ from: "ab", via: "b", to: "bc", tags: { restriction: "only_straight_on" } }],
  });
  expect(await findNodes("1", "a", "drive", 90)).toBe("1a");
});

it("skips a nearer road that the mode cannot use", async () => {
  const { findNodes } = await loadAsciiMap({
    drawing: `
      e--1--f
      a--2--b`,
    ways: { aefb: { highway: "footway" }, ab: {} },
  });
  expect(await findNodes("1", "b")).toBe("2b");
});

describe("beside a motorway", () => {
  const MOTORWAY = {
    drawing: `
      a----2----b
           1

      d----3----c`,
    cellSizeM: 30,
    ways: { ab: { highway: "motorway" }, bcda: {} },
  };

  it("ends on a street that is a little farther away", async () => {
    const { findNodes } = await loadAsciiMap(MOTORWAY);
    expect(await findNodes("a", "1")).toBe("ad3");
  });

  it("starts on the motorway", async () => {
    const { findNodes } = await loadAsciiMap(MOTORWAY);
    expect(await findNodes("1", "c")).toBe("2bc");
  });

  it("ends on the motorway when no street is near", async () => {
    const { findNodes } = await loadAsciiMap({ ...MOTORWAY, cellSizeM: 200 });
    expect(await findNodes("a", "2")).toBe("a2");
  });
});

describe.each(["drive", "cycle", "walk"])("above a tunnel, mode %s", (mode) => {
  const TUNNEL = {
    drawing: `
      a----2----b
           1

      d----3----c`,
    cellSizeM: 20,
    ways: { ab: { tunnel: "yes" }, bcda: {} },
  };

  it("ends on a surface road that is farther away", async () => {
    const { findNodes } = await loadAsciiMap({ ...TUNNEL, cellSizeM: 100 });
    expect(await findNodes("a", "2", mode)).toBe("ad3");
  });

  it("ends in the tunnel when no surface road is near", async () => {
    const { findNodes } = await loadAsciiMap({ ...TUNNEL, ways: { ab: { tunnel: "yes" } } });
    expect(await findNodes("a", "1", mode)).toBe("a2");
  });

  it("ends in a building passage", async () => {
    const ways = { ab: { tunnel: "building_passage" }, bcda: {} };
    const { findNodes } = await loadAsciiMap({ ...TUNNEL, ways });
    expect(await findNodes("a", "1", mode)).toBe("a2");
  });

  it("starts on a surface road without a heading", async () => {
    const { findNodes } = await loadAsciiMap(TUNNEL);
    expect(await findNodes("1", "c", mode)).toBe("3c");
  });

  it("starts in the tunnel without a heading when no surface road is near", async () => {
    const { findNodes } = await loadAsciiMap({ ...TUNNEL, cellSizeM: 100 });
    expect(await findNodes("2", "c", mode)).toBe("2bc");
  });

  it("starts in the tunnel with a heading", async () => {
    const { findNodes } = await loadAsciiMap(TUNNEL);
    expect(await findNodes("1", "c", mode, 90)).toBe("2bc");
  });

  it("passes through the tunnel", async () => {
    const { findNodes } = await loadAsciiMap(TUNNEL);
    expect(await findNodes("a", "b", mode)).toBe("ab");
  });
});

it("skips a disconnected fragment", async () => {
  const { findNodes } = await loadAsciiMap({
    drawing: `
      e--1--f

      a--2--b--c`,
    ways: { ef: {}, ab: {}, bc: {} },
  });
  expect(await findNodes("1", "c")).toBe("2bc");
});

it("routes inside a fragment that holds both ends", async () => {
  const { findNodes } = await loadAsciiMap({
    drawing: `
      e--1--2--f

      a-----b--c`,
    ways: { ef: {}, ab: {}, bc: {} },
  });
  expect(await findNodes("1", "2")).toBe("12");
});

it.each([
  ["a", "1", "ab1"],
  ["1", "a", "ba"],
])(
  "at a one-way road that leaves the map, routes from %s to %s along %s",
  async (from, to, nodes) => {
    const { findNodes } = await loadAsciiMap({
      drawing: "a--b--1--c",
      ways: { ab: {}, bc: { oneway: "yes" } },
    });
    expect(await findNodes(from, to)).toBe(nodes);
  },
);

it("finds the middle of a segment whose nodes are kilometers away", async () => {
  const { findNodes } = await loadAsciiMap({
    drawing: "a---1-----2---b",
    cellSizeM: 900,
    ways: { ab: {} },
  });
  expect(await findNodes("1", "2")).toBe("12");
});

it("routes across the antimeridian", async () => {
  const { findRoute, getNodeNames } = await loadAsciiMap({
    drawing: "a-1--x--y--2-b",
    corner: { lat: -16.8, lon: 179.997 },
    ways: { axyb: {} },
  });
  const route = await findRoute("1", "2");
  expect(getNodeNames(route)).toBe("1xy2");
  expect(route.distanceM).toBeCloseTo(450, 0);
});
