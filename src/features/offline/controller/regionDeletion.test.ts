import {
  downloadRegion,
  EAST,
  isStreetTilePath,
  listStoredPaths,
  restartApp,
  runUntilIdle,
  scenario,
  setUpScenario,
  startHeldDownload,
  WEST,
} from "@/test/support/offlineScenario";
import { listDisplayUrls } from "@/test/support/syntheticMapData";

setUpScenario();

describe("deleteRegion", () => {
  test("frees exactly the tiles that no other region shares", async () => {
    await downloadRegion(WEST);
    const expectedPaths = await listStoredPaths("1");
    const expectedUrls = [...scenario.device.resources.keys()];
    await scenario.app.controller.deleteRegion(await downloadRegion(EAST));

    expect(await listStoredPaths()).toEqual(expectedPaths);
    expect(await listStoredPaths("1")).toEqual(expectedPaths);
    expect([...scenario.device.resources.keys()]).toEqual(expectedUrls);
  });

  test("leaves no tile of a download that was running", async () => {
    const id = await startHeldDownload(WEST, isStreetTilePath, 3);
    await scenario.app.controller.deleteRegion(id);

    expect(scenario.app.controller.regions.getState()).toEqual([]);
    expect(await listStoredPaths("path NOT LIKE 'index/%'")).toEqual([]);
    expect(scenario.device.resources.size).toBe(0);
  });

  test("does not take tiles from a running download that shares them", async () => {
    const westId = await downloadRegion(WEST);
    await startHeldDownload(EAST, isStreetTilePath);
    await runUntilIdle(scenario.app.controller.deleteRegion(westId));

    expect(listDisplayUrls(EAST).filter((url) => !scenario.device.resources.has(url))).toEqual([]);
  });

  test("is finished by the next start after process termination", async () => {
    const id = await downloadRegion(WEST);
    await new Promise((resolve) => {
      scenario.app.offlinePacks.deletePacks = () => new Promise(() => resolve());
      void scenario.app.controller.deleteRegion(id);
    });
    await restartApp();

    expect(scenario.app.controller.regions.getState()).toEqual([]);
    expect(scenario.device.resources.size).toBe(0);
  });
});
