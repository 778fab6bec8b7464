import { readFile } from "node:fs/promises";

import { expect, test } from "./support/fixtures";
import { pickFile, VALLETTA_GPX, walkOnNextDay } from "./support/journey";
import { pressButton } from "./support/pressButton";

test("acceptance 10: three days make a streak of 3, and deleting day 2 leaves 1", async ({
  page,
  openApp,
}) => {
  await openApp({ path: "/journey" });
  await page.getByRole("img", { name: /^Monaco\. First visit/ }).waitFor();

  for (let dayIndex = 0; dayIndex < 3; dayIndex++) await walkOnNextDay(page);
  await expect(page.getByLabel("Current streak: 3 days")).toBeVisible();

  await pressButton(page, /^Yesterday/);
  await pressButton(page, "Delete");
  await pressButton(page, "Delete day");

  await expect(page.getByLabel("Current streak: 1 day")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Yesterday/ })).toBeHidden();
});

test("a backup restores an erased journey", async ({ page, openApp }) => {
  await openApp({ path: "/journey", permission: "denied" });
  const maltaStamp = page.getByRole("img", { name: "Malta. First visit 18 May 2024" });
  await pickFile(page, /Import GPX/, VALLETTA_GPX);
  await maltaStamp.waitFor();

  const download = page.waitForEvent("download");
  await pressButton(page, /Back up/);
  const backup = await readFile(await (await download).path());
  await page.evaluate(() => wanderglyph.journey.eraseAllData());
  await expect(maltaStamp).toBeHidden();

  await pickFile(page, /Restore a backup/, backup);
  await expect(maltaStamp).toBeVisible();
});
