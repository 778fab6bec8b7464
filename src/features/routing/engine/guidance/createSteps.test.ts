import { BERLIN, LONDON } from "@/test/support/routing/asciiMap";
import { loadAsciiMap } from "@/test/support/routing/testRouter";

describe("at a crossroads", () => {
  const CROSSROADS = {
    drawing: `
         c
         |
      a--b--d
         |
         e`,
    ways: { abd: { name: "High Street" }, cbe: { name: "Mill Lane" } },
  };

  it.each([
    ["c", ["Turn left onto Mill Lane"]],
    ["e", ["Turn right onto Mill Lane"]],
    ["d", []],
  ])("guides to %s with %j", async (destination, expectedTurns) => {
    const { findTurns } = await loadAsciiMap(CROSSROADS);
    expect(await findTurns("a", destination)).toEqual(expectedTurns);
  });

  it("gives each step its position, its street and the distance to the next step", async () => {
    const { findRoute } = await loadAsciiMap(CROSSROADS);
    const matchDistance = (distanceM) => expect.closeTo(distanceM, 0);
    expect((await findRoute("a", "c")).steps).toMatchObject([
      {
        instruction: "Head east on High Street",
        maneuver: "depart",
        pointIndex: 0,
        distanceM: matchDistance(150),
      },
      { maneuver: "left", streetName: "Mill Lane", pointIndex: 1, distanceM: matchDistance(100) },
      {
        instruction: "Arrive at your destination",
        maneuver: "arrive",
        pointIndex: 2,
        distanceM: 0,
      },
    ]);
  });
});

describe("without a choice", () => {
  it("gives no step where a road bends and changes its name", async () => {
    const { findTurns } = await loadAsciiMap({
      drawing: `
        a--b
           |
           c`,
      ways: { ab: { name: "High Street" }, bc: { name: "Mill Lane" } },
    });
    expect(await findTurns("a", "c")).toEqual([]);
  });

  it("gives no step where a road changes its name at a side street", async () => {
    const { findTurns } = await loadAsciiMap({
      drawing: `
        a--b--c
           d`,
      ways: { ab: { name: "High Street" }, bc: { name: "Mill Lane" }, bd: {} },
    });
    expect(await findTurns("a", "c")).toEqual([]);
  });

  it("lists a change of name in streetNames", async () => {
    const { findRoute } = await loadAsciiMap({
      drawing: "a--b--c",
      ways: { ab: { name: "High Street" }, bc: { name: "Mill Lane" } },
    });
    expect((await findRoute("a", "c")).streetNames).toEqual([
      { pointIndex: 0, name: "High Street" },
      { pointIndex: 1, name: "Mill Lane" },
    ]);
  });

  it("gives no step where a main road bends at a driveway", async () => {
    const { findTurns } = await loadAsciiMap({
      drawing: `
           d
        a--b
           |
           c`,
      ways: { abc: { highway: "primary", name: "High Street" }, bd: { highway: "service" } },
    });
    expect(await findTurns("a", "c")).toEqual([]);
  });
});

it("announces a turn that keeps to the same street", async () => {
  const { findTurns } = await loadAsciiMap({
    drawing: `
      a--b--d
         |
         c`,
    ways: { abc: { name: "High Street" }, bd: { name: "Mill Lane" } },
  });
  expect(await findTurns("a", "c")).toEqual(["Turn right to stay on High Street"]);
});

it.each([
  ["c", "Keep left onto North Road"],
  ["d", "Keep right onto South Road"],
])("at a fork, guides to %s with %j", async (destination, expectedTurn) => {
  const { findTurns } = await loadAsciiMap({
    drawing: `
             c
      a--b
             d`,
    ways: { ab: {}, bc: { name: "North Road" }, bd: { name: "South Road" } },
  });
  expect(await findTurns("a", destination)).toEqual([expectedTurn]);
});

it("announces a U-turn at a dead end", async () => {
  const { findTurns } = await loadAsciiMap({ drawing: "a--1--b", ways: { ab: {} } });
  expect(await findTurns("1", "a", "drive", 90)).toEqual(["Make a U-turn"]);
});

it("announces one U-turn across a dual carriageway", async () => {
  const avenue = { name: "Park Avenue", oneway: "yes" };
  const { findTurns } = await loadAsciiMap({
    drawing: `
      h--2--g-----f
      a--1--b-----c`,
    cellSizeM: 20,
    ways: { abcfgha: avenue, bg: {} },
  });
  expect(await findTurns("1", "2")).toEqual(["Make a U-turn to stay on Park Avenue"]);
});

it("gives no step for the sidestep of a staggered crossing", async () => {
  const street = { name: "High Street" };
  const { findTurns } = await loadAsciiMap({
    drawing: `
           n
           |
      a----b
           c----d
           |
           s`,
    cellSizeM: 8,
    ways: { ab: street, cd: street, nbcs: { name: "Mill Lane" } },
  });
  expect(await findTurns("a", "d")).toEqual([]);
});

it("describes an unnamed way by its kind", async () => {
  const { findTurns } = await loadAsciiMap({
    drawing: `
      a--b--c
         d`,
    ways: { abc: {}, bd: { highway: "steps" } },
  });
  expect(await findTurns("a", "d", "walk")).toEqual(["Turn right onto the steps"]);
});

describe("on a motorway", () => {
  const MOTORWAY = {
    drawing: `
      a-----b-----------c-----d
                  e
                  f
      h-----------g-----------i`,
    ways: {
      abcd: { highway: "motorway", ref: "A 5" },
      be: { highway: "motorway_link", destination: "Basel;Freiburg" },
      ec: { highway: "motorway_link" },
      efg: { name: "Mill Lane" },
      ahgid: {},
    },
  };

  it("announces an exit with its signposted destination", async () => {
    const { findRoute } = await loadAsciiMap(MOTORWAY);
    expect((await findRoute("a", "f")).steps[1]).toMatchObject({
      instruction: "Take the exit on the right towards Basel, Freiburg",
      maneuver: "rampRight",
      signpost: "Basel, Freiburg",
    });
  });

  it("takes an exit's destination from its junction node when the ramp has none", async () => {
    const { findTurns } = await loadAsciiMap({
      ...MOTORWAY,
      ways: { ...MOTORWAY.ways, be: { highway: "motorway_link" } },
      nodes: { b: { highway: "motorway_junction", exit_to: "Airport" } },
    });
    expect((await findTurns("a", "f"))[0]).toBe("Take the exit on the right towards Airport");
  });

  it("announces the merge from a slip road", async () => {
    const { findTurns } = await loadAsciiMap(MOTORWAY);
    expect((await findTurns("f", "d")).at(-1)).toBe("Merge onto A 5");
  });

  it("gives no step for passing an exit and an entrance", async () => {
    const { findTurns } = await loadAsciiMap(MOTORWAY);
    expect(await findTurns("a", "d")).toEqual([]);
  });
});

describe("at a roundabout", () => {
  function loadRoundabout(corner, ring, southArm = {}) {
    return loadAsciiMap({
      drawing: `
            N
            |
            n
        W--w e--E
            s
            |
            S`,
      cellSizeM: 20,
      corner,
      ways: {
        [ring]: { junction: "roundabout" },
        Ww: {},
        Nn: { name: "North Road" },
        Ee: {},
        Ss: southArm,
      },
    });
  }

  it.each([
    [BERLIN, "wsenw", "third", 3, "right"],
    [LONDON, "wnesw", "first", 1, "left"],
  ])(
    "at %j counts the exits along %s",
    async (corner, ring, ordinal, roundaboutExit, drivingSide) => {
      const { findRoute } = await loadRoundabout(corner, ring);
      expect((await findRoute("W", "N")).steps.slice(1, -1)).toMatchObject([
        {
          instruction: `At the roundabout, take the ${ordinal} exit onto North Road`,
          roundaboutExit,
          drivingSide,
        },
      ]);
    },
  );

  it.each([{ oneway: "yes" }, { highway: "footway" }])(
    "does not count an arm with %j",
    async (tags) => {
      const { findRoute } = await loadRoundabout(BERLIN, "wsenw", tags);
      expect((await findRoute("W", "N")).steps[1].roundaboutExit).toBe(2);
    },
  );

  it.each([
    [BERLIN, 3],
    [LONDON, 1],
  ])("at %j makes a left turn at a mini-roundabout exit %d", async (corner, expectedExit) => {
    const { findRoute } = await loadAsciiMap({
      drawing: `
          N
        W-x-E
          S`,
      corner,
      ways: { WxE: {}, NxS: {} },
      nodes: { x: { highway: "mini_roundabout" } },
    });
    expect((await findRoute("W", "N")).steps[1].roundaboutExit).toBe(expectedExit);
  });
});

it("announces boarding and leaving a ferry", async () => {
  const { findTurns } = await loadAsciiMap({
    drawing: "a-b~~~~~~c-d",
    ways: { ab: {}, bc: { route: "ferry", name: "Island Line" }, cd: { name: "Quay Road" } },
  });
  expect(await findTurns("a", "d")).toEqual([
    "Take the ferry: Island Line",
    "Leave the ferry onto Quay Road",
  ]);
});

it.each([
  ["1", "left"],
  ["2", "right"],
  ["3", undefined],
])("arrives at %s with arrivalSide %s", async (destination, expectedSide) => {
  const { findRoute } = await loadAsciiMap({
    drawing: `
          1
      a---3--b
          2`,
    ways: { ab: {} },
  });
  expect((await findRoute("a", destination)).steps.at(-1).arrivalSide).toBe(expectedSide);
});
