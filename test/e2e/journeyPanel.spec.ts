import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { pressButton } from "./support/pressButton";

function getOverview(page: Page) {
  return page.evaluate(() => wanderglyph.journey.getOverview());
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ path: "/settings", devOptions: { isPanelVisible: true } });
  await pressButton(page, "Open dev panel");
});

test("the dev panel loads a demo journey that persists across a restart", async ({ page }) => {
  await pressButton(page, "Load a demo journey");
  await expect.poll(async () => (await getOverview(page)).days.length).toBeGreaterThan(100);

  await page.reload();

  const { countries } = await getOverview(page);
  expect(countries.map(({ code }) => code)).toEqual(["MC", "FR", "GB", "ES", "PT", "JP", "IT"]);
});

test("the dev panel replays a walk on the day that its clock shows", async ({ page }) => {
  await pressButton(page, "Clock +1 day");
  await pressButton(page, "Replay a walk");

  await expect
    .poll(async () => {
      const { days, todayKey } = await getOverview(page);
      return days.find((day) => day.dayKey === todayKey)?.distanceM ?? 0;
    })
    .toBeGreaterThan(80);
});
