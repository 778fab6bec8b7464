import { BERLIN, LONDON } from "@/test/support/routing/asciiMap";
import { loadAsciiMap } from "@/test/support/routing/testRouter";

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
