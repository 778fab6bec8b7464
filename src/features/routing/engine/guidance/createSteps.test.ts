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

describe("on a short, unnamed connector", () => {
  const CONNECTOR = {
    drawing: `
      a--b--c
      d--e--f
         g`,
    cellSizeM: 20,
  };

  it("turns towards the next street when reaching it takes another turn", async () => {
    const { findTurns } = await loadAsciiMap({
      ...CONNECTOR,
      ways: { abc: {}, be: {}, def: { name: "Mill Lane" } },
    });
    expect(await findTurns("a", "f")).toEqual([
      "Turn right towards Mill Lane",
      "Turn left onto Mill Lane",
    ]);
  });

  it("turns onto the street that continues the connector", async () => {
    const { findTurns } = await loadAsciiMap({
      ...CONNECTOR,
      ways: { abc: {}, be: {}, eg: { name: "Mill Lane" } },
    });
    expect(await findTurns("a", "g")).toEqual(["Turn right onto Mill Lane"]);
  });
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
