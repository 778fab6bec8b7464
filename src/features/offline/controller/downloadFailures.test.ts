import {
  clearInterceptor,
  downloadRegion,
  interceptRequests,
  isRoutingPath,
  isStreetTilePath,
  readOfflineEditions,
  restartApp,
  runUntilIdle,
  scenario,
  setUpScenario,
  WEST,
} from "@/test/support/offlineScenario";

setUpScenario();

describe("a failed download", () => {
  const createResponder = (status, body) => (response) => response.writeHead(status).end(body);
  const omitResponse = () => undefined;
  const writePartialBody = (response) =>
    response.writeHead(200, { "Content-Length": 99 }).write("1");
  const isPackStylePath = (path) => path === "/style.json";

  test.each([
    ["a routing tile is refused", "unreachable", isRoutingPath, createResponder(500)],
    ["a routing tile is an HTML page", "corrupt", isRoutingPath, createResponder(200, "<html>")],
    [
      "a routing tile never arrives",
      "stalled",
      isRoutingPath,
      omitResponse,
      { downloadTimeoutMs: 50 },
    ],
    [
      "a routing tile stops halfway",
      "stalled",
      isRoutingPath,
      writePartialBody,
      { downloadTimeoutMs: 50 },
    ],
    ["the pack's style is missing", "corrupt", isPackStylePath, createResponder(404)],
    [
      "the pack's style is an HTML page",
      "corrupt",
      isPackStylePath,
      createResponder(200, "<html>"),
    ],
    [
      "the display tiles are missing",
      "corrupt",
      (path) => path.endsWith(".pbf"),
      createResponder(404),
    ],
    [
      "the pack's tiles are refused",
      "unreachable",
      isStreetTilePath,
      createResponder(403),
      { timings: { packErrorTimeoutMs: 50, packStallTimeoutMs: 2_000 } },
    ],
    [
      "the pack stalls on its last tiles",
      "stalled",
      isStreetTilePath,
      omitResponse,
      { timings: { packStallTimeoutMs: 50 } },
    ],
  ])(
    "when %s, reports %s and succeeds on retry",
    async (_name, reason, matchesPath, respond, options = {}) => {
      await restartApp(options);
      interceptRequests(matchesPath, respond);
      const id = await downloadRegion(WEST);
      expect(scenario.app.getState(id)).toEqual({ name: "failed", reason });

      clearInterceptor();
      await restartApp();
      await runUntilIdle(scenario.app.controller.resumeRegion(id));
      expect(scenario.app.getState(id)).toEqual({ name: "ready" });
      expect(await readOfflineEditions(WEST)).toEqual({ data: [1], display: [1] });
    },
  );

  test("reports an area outside the map data", async () => {
    const id = await downloadRegion([2, 48, 2.1, 48.1]);

    expect(scenario.app.getState(id)).toEqual({ name: "failed", reason: "outsideMapData" });
  });

  test("reports a database that refuses writes", async () => {
    scenario.host.interceptRequest = (path) => {
      if (isRoutingPath(path))
        void scenario.device.connection.executeScript("PRAGMA query_only = ON");
      return false;
    };

    expect(scenario.app.getState(await downloadRegion(WEST))).toEqual({
      name: "failed",
      reason: "device",
    });
  });
});
