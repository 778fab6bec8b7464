import { loadAsciiMap } from "@/test/support/routing/testRouter";

/** A direct road `abcd` and a detour `befc` around its middle way. */
function loadDetourMap({ direct = {}, detour = {}, nodes = {} }) {
  return loadAsciiMap({
    drawing: `
      a--b--x--c--d
         |     |
         e-----f`,
    ways: { ab: {}, bxc: direct, cd: {}, befc: detour },
    nodes,
  });
}
const DIRECT = "abxcd";
const DETOUR = "abefcd";

describe("access", () => {
  /** Returns the nodes of the drive, cycle and walk routes across the detour map. */
  async function findNodesByMode(tags) {
    const { findNodes } = await loadDetourMap(tags);
    const nodes = [];
    for (const mode of ["drive", "cycle", "walk"]) nodes.push(await findNodes("a", "d", mode));
    return nodes;
  }

  it.each([
    [{ oneway: "-1" }, DETOUR, DETOUR, DIRECT],
    [{ oneway: "-1", "oneway:bicycle": "no" }, DETOUR, DIRECT, DIRECT],
    [{ access: "no" }, DETOUR, DETOUR, DETOUR],
    [{ access: "private" }, DETOUR, DETOUR, DETOUR],
    [{ motor_vehicle: "destination" }, DETOUR, DIRECT, DIRECT],
    [{ highway: "motorway" }, DIRECT, DETOUR, DETOUR],
    [{ highway: "steps" }, DETOUR, DETOUR, DIRECT],
    [{ surface: "mud" }, DETOUR, DETOUR, DIRECT],
  ])("with %j: drive %s, cycle %s, walk %s", async (direct, ...expectedNodes) => {
    expect(await findNodesByMode({ direct })).toEqual(expectedNodes);
  });

  it.each([
    [{ barrier: "bollard" }, DETOUR, DIRECT, DIRECT],
    [{ barrier: "stile" }, DETOUR, DETOUR, DIRECT],
    [{ barrier: "gate" }, DIRECT, DIRECT, DIRECT],
    [{ barrier: "gate", access: "private", foot: "yes" }, DETOUR, DETOUR, DIRECT],
    [{ barrier: "wall" }, DETOUR, DETOUR, DETOUR],
  ])("past a node with %j: drive %s, cycle %s, walk %s", async (x, ...expectedNodes) => {
    expect(await findNodesByMode({ nodes: { x } })).toEqual(expectedNodes);
  });

  it.each(["private", "destination"])(
    "reaches a destination on an access=%s road",
    async (access) => {
      const { findNodes } = await loadDetourMap({ direct: { access } });
      expect(await findNodes("a", "x")).toBe("abx");
    },
  );
});

describe("preferences", () => {
  it("sends a cyclist along a longer cycleway beside a trunk road", async () => {
    const map = await loadDetourMap({
      direct: { highway: "trunk" },
      detour: { highway: "cycleway" },
    });
    expect(await map.findNodes("a", "d", "cycle")).toBe(DETOUR);
  });

  it("sends a driver around a low speed limit", async () => {
    const { findNodes } = await loadDetourMap({ direct: { maxspeed: "5 mph" } });
    expect(await findNodes("a", "d")).toBe(DETOUR);
  });

  it("adds a delay for a traffic signal", async () => {
    const plainMap = await loadDetourMap({});
    const signalMap = await loadDetourMap({ nodes: { x: { highway: "traffic_signals" } } });
    const { durationS } = await plainMap.findRoute("a", "d");
    expect((await signalMap.findRoute("a", "d")).durationS).toBeGreaterThan(durationS + 1);
  });

  it("takes a ferry's time from its duration tag", async () => {
    const { findRoute } = await loadAsciiMap({
      drawing: "ab~~~~~~~~~~~~~~~~~~~~~~~~~~~~~~cd",
      ways: { ab: {}, bc: { route: "ferry", duration: "00:30" }, cd: {} },
    });
    const { steps } = await findRoute("a", "d");
    const boardingS = 300;
    expect(steps[1].durationS).toBeCloseTo(30 * 60 + boardingS, -2);
  });
});

describe("turn restrictions", () => {
  function loadBlockMap(...restrictions) {
    return loadAsciiMap({
      drawing: `
           f--g--h
           |  |  |
        a--b--c--d--e`,
      ways: { ab: {}, bc: {}, cd: {}, de: {}, bf: {}, cg: {}, dh: {}, fg: {}, gh: {} },
      restrictions,
    });
  }
  const createRestriction = (from, via, to, restriction, tags = {}) => {
    return { from, via, to, tags: { restriction, ...tags } };
  };

  it("avoids a no_ turn via a node", async () => {
    const { findNodes } = await loadBlockMap(createRestriction("ab", "b", "bf", "no_left_turn"));
    expect(await findNodes("a", "f")).toBe("abcgf");
  });

  it("follows an only_ turn via a node", async () => {
    const { findNodes } = await loadBlockMap(createRestriction("ab", "b", "bf", "only_left_turn"));
    expect(await findNodes("a", "c")).toBe("abfgc");
  });

  it("avoids a no_ turn via two ways", async () => {
    const { findNodes } = await loadBlockMap(
      createRestriction("ab", ["bc", "cd"], "de", "no_straight_on"),
    );
    expect(await findNodes("a", "e")).toMatch(/ghde$|gcde$/);
  });

  it("allows a via way to those who do not come from the from way", async () => {
    const { findNodes } = await loadBlockMap(
      createRestriction("ab", ["bc", "cd"], "de", "no_straight_on"),
    );
    expect(await findNodes("b", "e")).toBe("bcde");
  });

  it("allows leaving a via way early", async () => {
    const { findNodes } = await loadBlockMap(
      createRestriction("ab", ["bc", "cd"], "de", "no_straight_on"),
    );
    expect(await findNodes("a", "d")).toBe("abcd");
  });

  it("follows an only_ turn via a way", async () => {
    const { findNodes } = await loadBlockMap(
      createRestriction("ab", ["bc"], "cg", "only_left_turn"),
    );
    expect(await findNodes("a", "e")).toBe("abcghde");
  });

  it.each([
    [{}, "cycle", "abcgf"],
    [{ except: "psv;bicycle" }, "cycle", "abf"],
    [{ except: "bicycle" }, "drive", "abcgf"],
    [{ type: "restriction:hgv" }, "drive", "abf"],
    [{}, "walk", "abf"],
  ])("with %j routes mode %s along %s", async (tags, mode, expectedNodes) => {
    const { findNodes } = await loadBlockMap(
      createRestriction("ab", "b", "bf", "no_left_turn", tags),
    );
    expect(await findNodes("a", "f", mode)).toBe(expectedNodes);
  });

  it("ignores a restriction whose members do not meet", async () => {
    const { findNodes } = await loadBlockMap(createRestriction("ab", "b", "dh", "only_left_turn"));
    expect(await findNodes("a", "e")).toBe("abcde");
  });
});

it("treats a missing node as a gap in its way", async () => {
  const { findNodes } = await loadAsciiMap({
    drawing: `
      a--b--c--d
         |  |
         e--f`,
    ways: { abZcd: {}, befc: {} },
  });
  expect(await findNodes("a", "d")).toBe(DETOUR);
});
