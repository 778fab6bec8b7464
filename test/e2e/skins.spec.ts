import { expect, test } from "./support/fixtures";
import { getCamera, getSpriteUrl, waitForMapIdle } from "./support/map";
import { openSkinPicker, selectPickerOption } from "./support/skinPicker";

const expectSpriteUrl = (page, pattern) => expect.poll(() => getSpriteUrl(page)).toMatch(pattern);
const getPitch = async (page) => (await getCamera(page)).pitch;

test("acceptance 9: a locked look opens Paywall, applies after a lifetime purchase and survives a restart", async ({
  page,
  openApp,
}) => {
  await openApp();
  await openSkinPicker(page);

  await selectPickerOption(page, "Moonlight look, needs Pro");
  const buyButton = page.getByRole("button", { name: "Buy lifetime for €24.99" });
  await expect(buyButton).toBeEnabled();
  await expectSpriteUrl(page, /coast-daytime/);

  await buyButton.click();
  await expect(page.getByRole("radio", { name: "Moonlight look", exact: true })).toBeChecked();
  await expectSpriteUrl(page, /coast-moonlight/);

  await page.reload();
  await expectSpriteUrl(page, /coast-moonlight/);
});

test("a catalog skin downloads, and still draws after a restart without the catalog", async ({
  page,
  openApp,
}) => {
  await openApp();
  await openSkinPicker(page);

  await selectPickerOption(page, /^Patchwork skin, download/);
  await expectSpriteUrl(page, /patchwork/);

  await page.route(`${process.env.E2E_MAP_DATA_URL}/skins/**`, (route) => route.abort());
  await page.reload();
  await expectSpriteUrl(page, /patchwork/);
  await waitForMapIdle(page);
  expect(await page.evaluate(() => window.wanderglyphMaps[0].listImages())).toContain("puck");
});

test("the voxel skin tilts with the zoom", async ({ page, openApp }) => {
  await openApp({ settings: { activeSkinId: "voxel" } });
  await expect.poll(() => getPitch(page)).toBeGreaterThan(0);

  await page.evaluate(() => window.wanderglyphMaps[0].zoomTo(18));
  await expect.poll(() => getPitch(page)).toBeCloseTo(60);
});

test("a switch to a flat skin resets the pitch and keeps the zoom", async ({ page, openApp }) => {
  await openApp({ settings: { activeSkinId: "voxel" } });
  await expect.poll(() => getPitch(page)).toBeGreaterThan(0);
  await page.evaluate(() => window.wanderglyphMaps[0].zoomTo(18));
  await expect.poll(() => getPitch(page)).toBeCloseTo(60);

  await openSkinPicker(page);
  await selectPickerOption(page, "Coast skin");
  await expect.poll(() => getCamera(page)).toMatchObject({ zoom: 18, pitch: 0 });
});
