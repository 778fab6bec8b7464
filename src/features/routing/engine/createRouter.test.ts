import { MapDataError } from "@/src/api/mapDataError";
import { RouteError } from "@/src/services/routeError";
import { getTileKey } from "@/src/utils/geo/tiles";
import { buildInMemory } from "@/test/support/routing/memoryBuild";
import { createRandomGrid } from "@/test/support/routing/randomGrid";
import { createTestRouter, loadAsciiMap } from "@/test/support/routing/testRouter";

import { createRouter } from "./createRouter";

const STREET = { drawing: "a--b--c", ways: { ab: {}, bc: {} } };
const rejectAsUnreachable = async () => {
  throw new MapDataError("unreachable", "offline");
};

describe("errors", () => {
  const ISLANDS = {
    drawing: "a-b-c.........1.........d-e...................2",
    cellSizeM: 400,
    ways: { ab: {}, bc: {}, de: {} },
  };

  it.each([
    ["noRoadNearby", "1"],
    ["noRoute", "d"],
  ])("rejects with %s", async (code, destination) => {
    const { findRoutes } = await loadAsciiMap(ISLANDS);
    await expect(findRoutes("a", destination)).rejects.toMatchObject({ code });
  });

  it("rejects with outsideMapData", async () => {
    const { router, createRequest } = await loadAsciiMap(STREET);
    const request = { ...createRequest("a", "c"), destination: { lat: 48, lon: 11 } };
    await expect(router.findRoutes(request)).rejects.toMatchObject({ code: "outsideMapData" });
  });

  it("rejects with tooFar for a walk of 500 km", async () => {
    const { router, createRequest } = await loadAsciiMap(STREET);
    const request = { ...createRequest("a", "c", "walk"), destination: { lat: 48, lon: 11 } };
    await expect(router.findRoutes(request)).rejects.toMatchObject({ code: "tooFar" });
  });

  it("rejects with noConnection when the tiles are unreachable", async () => {
    const { build, createRequest } = await loadAsciiMap(STREET);
    const router = createTestRouter([{ ...build, readTile: rejectAsUnreachable }]);
    await expect(router.findRoutes(createRequest("a", "c"))).rejects.toMatchObject({
      code: "noConnection",
    });
  });

  it("rejects with noConnection when there is no build", async () => {
    const { createRequest } = await loadAsciiMap(STREET);
    const router = createRouter({
      mapData: { getBuilds: rejectAsUnreachable },
      clock: { getTime: () => 0 },
    });
    await expect(router.findRoutes(createRequest("a", "c"))).rejects.toMatchObject({
      code: "noConnection",
    });
  });

  it("rejects with invalidMapData for an unknown format version", async () => {
    const { build, findRoutes } = await loadAsciiMap(STREET);
    for (const bytes of build.tiles.values()) bytes[4] = 99;
    await expect(findRoutes("a", "c")).rejects.toMatchObject({
      code: "invalidMapData",
      message: expect.stringContaining("format version 99 is not supported"),
    });
  });

  it("rejects with invalidMapData for a tile that is truncated at any byte", async () => {
    const { build, findRoutes } = await loadAsciiMap(STREET);
    const [[key, bytes]] = build.tiles;
    for (let length = 0; length < bytes.length; length++) {
      build.tiles.set(key, bytes.slice(0, length));
      await expect(findRoutes("a", "c")).rejects.toMatchObject({ code: "invalidMapData" });
    }
  });

  it("rejects with timeout after 10 s", async () => {
    const { build, createRequest } = await loadAsciiMap(STREET);
    const router = createTestRouter([{ ...build, readTile: () => new Promise(() => {}) }]);
    jest.useFakeTimers();
    const result = router.findRoutes(createRequest("a", "c")).catch(({ code }) => code);
    await jest.advanceTimersByTimeAsync(10_000);
    jest.useRealTimers();
    expect(await result).toBe("timeout");
  });
});

it("yields to the event loop during a query", async () => {
  const { findNodes } = await loadAsciiMap(STREET);
  let timeMs = 0;
  const nowSpy = jest.spyOn(performance, "now").mockImplementation(() => (timeMs += 16));
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);
  await findNodes("a", "c");
  nowSpy.mockRestore();
  expect(onTimer).toHaveBeenCalled();
});

it("settles a request whatever single byte of a tile is changed", async () => {
  const { build, createRequest } = await loadAsciiMap(STREET);
  const [[key, bytes]] = build.tiles;
  for (let index = 0; index < bytes.length; index++) {
    build.tiles.set(
      key,
      bytes.map((byte, i) => (i === index ? byte ^ 0x81 : byte)),
    );
    const result = await createTestRouter([build], 100)
      .findRoutes(createRequest("a", "c"))
      .catch((error) => error);
    if (!Array.isArray(result)) expect(result).toBeInstanceOf(RouteError);
  }
});

describe("cancellation", () => {
  it("cancels an older request and answers the newer one", async () => {
    const { findNodes } = await loadAsciiMap(STREET);
    const olderResult = findNodes("a", "c").catch(({ code }) => code);
    expect(await Promise.all([olderResult, findNodes("c", "a")])).toEqual(["cancelled", "cba"]);
  });

  it("cancels a request when its signal aborts", async () => {
    const { router, createRequest } = await loadAsciiMap(STREET);
    const controller = new AbortController();
    const result = router.findRoutes(createRequest("a", "c"), { signal: controller.signal });
    controller.abort();
    await expect(result).rejects.toMatchObject({ code: "cancelled" });
  });
});

describe("tiles", () => {
  const grid = createRandomGrid(1, 24, 500);
  const createRequest = (fromIndex, toIndex) => {
    return { origin: grid.nodes[fromIndex], destination: grid.nodes[toIndex], mode: "walk" };
  };
  let build;
  beforeAll(async () => (build = await buildInMemory(grid.elements)));

  it("reads no tile for a repeated request", async () => {
    const readTile = jest.fn(build.readTile);
    const router = createTestRouter([{ ...build, readTile }]);
    await router.findRoutes(createRequest(0, 575));
    readTile.mockClear();
    await router.findRoutes(createRequest(0, 575));
    const contents = await Promise.all(readTile.mock.results.map(({ value }) => value));
    expect(contents.filter(Boolean)).toEqual([]);
  });

  it("falls back to an older build when the preferred one is unreachable", async () => {
    const hostedBuild = { ...build, buildId: "hosted", readTile: rejectAsUnreachable };
    const routes = await createTestRouter([hostedBuild, build]).findRoutes(createRequest(0, 575));
    expect(routes).toEqual(await createTestRouter([build]).findRoutes(createRequest(0, 575)));
  });

  it("does not reuse the tiles of another build", async () => {
    const otherBuild = await buildInMemory(createRandomGrid(2, 24, 500).elements, "other");
    const builds = [build];
    const router = createTestRouter(builds);
    await router.findRoutes(createRequest(0, 575));
    builds[0] = otherBuild;
    const [route] = await router.findRoutes(createRequest(0, 575));
    const [expectedRoute] = await createTestRouter([otherBuild]).findRoutes(createRequest(0, 575));
    expect(route.geometry).toEqual(expectedRoute.geometry);
  });

  it("routes with a cache that holds only one request's tiles", async () => {
    const router = createTestRouter([build], 600);
    const unboundedRouter = createTestRouter([build]);
    for (const nodeIndex of [0, 22, 552, 574, 0]) {
      const request = createRequest(nodeIndex, nodeIndex + 1);
      const [route] = await router.findRoutes(request);
      expect(route.geometry).toEqual((await unboundedRouter.findRoutes(request))[0].geometry);
    }
  });

  it("grows the cache for a request that does not fit", async () => {
    const routes = await createTestRouter([build], 600).findRoutes(createRequest(0, 575));
    expect(routes).toEqual(await createTestRouter([build]).findRoutes(createRequest(0, 575)));
  });

  it("goes around a tile that is unreachable", async () => {
    const request = createRequest(0, 575);
    const readTile = jest.fn(build.readTile);
    await createTestRouter([{ ...build, readTile }]).findRoutes(request);
    const [lastTile] = readTile.mock.lastCall;
    const partialBuild = {
      ...build,
      readTile: (id) =>
        getTileKey(id) === getTileKey(lastTile) ? rejectAsUnreachable() : build.readTile(id),
    };
    expect(await createTestRouter([partialBuild]).findRoutes(request)).not.toHaveLength(0);
  });

  it("rejects with tooFar when one request overflows the grown cache", async () => {
    const result = createTestRouter([build], 100).findRoutes(createRequest(0, 575));
    await expect(result).rejects.toMatchObject({ code: "tooFar" });
  });
});

describe("alternatives", () => {
  const CORRIDORS = {
    drawing: `
        e-----------------------f
      a-b-----------------------c-d
        |                       |
        g-----------------------h`,
    cellSizeM: 100,
    ways: { ab: {}, bc: {}, cd: {}, befc: {}, bghc: {} },
  };

  it("offers three separate corridors, best first", async () => {
    const { findRoutes, getNodeNames } = await loadAsciiMap(CORRIDORS);
    expect((await findRoutes("a", "d")).map(getNodeNames)).toEqual(["abcd", "abefcd", "abghcd"]);
  });

  it("offers no more routes than maxRouteCount", async () => {
    const { router, createRequest } = await loadAsciiMap(CORRIDORS);
    expect(await router.findRoutes(createRequest("a", "d"), { maxRouteCount: 1 })).toHaveLength(1);
  });

  it("offers no route that differs by one block", async () => {
    const { findRoutes } = await loadAsciiMap({
      drawing: `
                   e-f
        a----------b-c----------d`,
      ways: { ab: {}, bc: {}, cd: {}, befc: {} },
    });
    expect(await findRoutes("a", "d")).toHaveLength(1);
  });

  it("offers no long detour", async () => {
    const { findRoutes } = await loadAsciiMap({
      drawing: `
          e---f
          |   |
          |   |
        a-b---c-d`,
      ways: { ab: {}, bc: {}, cd: {}, befc: {} },
    });
    expect(await findRoutes("a", "d")).toHaveLength(1);
  });
});
