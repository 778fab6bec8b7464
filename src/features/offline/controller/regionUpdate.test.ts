import {
  downloadRegion,
  holdRequest,
  isRoutingPath,
  isStreetTilePath,
  listStoredPaths,
  readOfflineEditions,
  runUntilIdle,
  scenario,
  setUpScenario,
  WEST,
} from "@/test/support/offlineScenario";

import { getUsedSize, isRegionUsable } from "../utils/regionRules";

setUpScenario();

describe("an update", () => {
  async function interruptUpdate(matchesPath) {
    const id = await downloadRegion(WEST);
    const oldPaths = await listStoredPaths();
    scenario.host.publishBuild(2);
    const heldRequest = holdRequest(matchesPath, 3);
    await scenario.app.controller.updateRegion(id);
    await heldRequest;
    await runUntilIdle(scenario.app.isOnline.setState(false));
    return { id, oldPaths };
  }

  test("replaces every tile, and frees the old build's", async () => {
    const id = await downloadRegion(WEST);
    const buildId = scenario.host.publishBuild(2);
    await runUntilIdle(scenario.app.controller.updateRegion(id));

    expect(await readOfflineEditions(WEST)).toEqual({ data: [2], display: [2] });
    expect(await listStoredPaths(`path LIKE 'routing/%' AND build_id <> '${buildId}'`)).toEqual([]);
  });

  test("repairs a stored tile that has become corrupt", async () => {
    const id = await downloadRegion(WEST);
    await scenario.device.connection.executeScript(
      "UPDATE map_data_files SET bytes = zeroblob(size)",
    );
    await runUntilIdle(scenario.app.controller.updateRegion(id));

    expect(await readOfflineEditions(WEST)).toEqual({ data: [1], display: [1] });
  });

  test("keeps the old tiles in use until the new ones are complete", async () => {
    const { id } = await interruptUpdate(isRoutingPath);

    expect(isRegionUsable(scenario.app.getRegion(id))).toBe(true);
    expect(await readOfflineEditions(WEST)).toEqual({ data: [1], display: [1] });
  });

  test.each([
    ["routing tiles", isRoutingPath],
    ["the pack", isStreetTilePath],
  ])("stays listed and resumes when the connection drops during %s", async (_name, matchesPath) => {
    const { id } = await interruptUpdate(matchesPath);
    expect(scenario.app.getState(id)).toEqual({ name: "paused", reason: "offline" });

    await runUntilIdle(scenario.app.isOnline.setState(true));
    expect(await readOfflineEditions(WEST)).toEqual({ data: [2], display: [2] });
  });

  test("leaves no file of the new build after a cancel", async () => {
    const { id, oldPaths } = await interruptUpdate(isRoutingPath);
    await scenario.app.controller.cancelUpdate(id);

    expect(scenario.app.getState(id)).toEqual({ name: "ready" });
    expect(await listStoredPaths()).toEqual(oldPaths);
    expect(await listStoredPaths("path LIKE 'routing/%'")).toEqual(oldPaths.filter(isRoutingPath));
  });

  test("does not start while it is being cancelled", async () => {
    const { id } = await interruptUpdate(isRoutingPath);
    const { mapData, isOnline } = scenario.app;
    const { releasePinSets } = mapData;
    mapData.releasePinSets = (...parameters) => {
      isOnline.setState(true);
      return releasePinSets(...parameters);
    };

    await runUntilIdle(scenario.app.controller.cancelUpdate(id));

    expect(await readOfflineEditions(WEST)).toEqual({ data: [1], display: [1] });
  });

  test("cannot be cancelled once the old pack is gone", async () => {
    const { id } = await interruptUpdate(isStreetTilePath);
    await scenario.app.controller.cancelUpdate(id);

    expect(scenario.app.getState(id).name).toBe("paused");
    expect(getUsedSize(scenario.app.getRegion(id))).toBeLessThan(
      scenario.app.getRegion(id).totalSize,
    );
  });
});
