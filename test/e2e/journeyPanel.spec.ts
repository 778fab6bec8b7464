import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";

function getOverview(page: Page) {
  return page.evaluate(() => wanderglyph.journey.getOverview());
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ path: "/settings", devOptions: { isPanelVisible: true } });
  await page.getByLabel("Open dev panel").click();
});

test("the dev panel loads a demo journey that persists across a restart", async ({ page }) => {
  await page.getByRole("button", { name: "Load a demo journey" }).click();
  await expect.poll(async () => (await getOverview(page)).days.length).toBeGreaterThan(100);

  await page.reload();

  const { countries } = await getOverview(page);
  expect(countries.map(({ code }) => code)).toEqual(["MC", "FR", "GB", "ES", "PT", "JP", "IT"]);
});

test("the dev panel replays a walk on the day that its clock shows", async ({ page }) => {
  await page.getByRole("button", { name: "Clock +1 day" }).click();
  await page.getByRole("button", { name: "Replay a walk" }).click();

  await expect
    .poll(async () => {
      const { days, todayKey } = await getOverview(page);
      return days.find((day) => day.dayKey === todayKey)?.distanceM ?? 0;
    })
    .toBeGreaterThan(80);
});
