import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { getSpriteUrl } from "./support/map";
import { getSpokenTexts, pressStart, recordSessionStates } from "./support/navigation";
import { pressButton } from "./support/pressButton";
import { switchSkin } from "./support/skinPicker";

async function runDevPanelAction(page: Page, buttonName: string) {
  await pressButton(page, "Open dev panel");
  await page.getByRole("radio", { name: "16×" }).click();
  await pressButton(page, buttonName);
  await pressButton(page, "Close");
}

test("the README's first trip works from First launch to arrival", async ({ page, openApp }) => {
  await openApp({
    settings: { hasCompletedOnboarding: false, fogEnabled: true },
    permission: "undetermined",
    devOptions: { isPanelVisible: true },
  });
  await pressButton(page, "Use my location");
  await expect.poll(() => getSpriteUrl(page)).toContain("coast");

  await pressButton(page, "Where to?");
  await page.getByRole("searchbox").fill("cash machine");
  await page.getByTestId("place-row").nth(2).click();
  await pressButton(page, "Directions");
  for (const mode of [/^Drive/, /^Cycle/, /^Walk/]) {
    await page.getByRole("radio", { name: mode }).click();
    await expect(page.getByTestId("route-row").first()).toContainText("arrive");
  }
  await pressStart(page);
  const states = await recordSessionStates(page);

  await switchSkin(page, "Sketch");
  await expect.poll(() => getSpriteUrl(page)).toContain("sketch");

  await runDevPanelAction(page, "Leave the route");
  await expect.poll(() => states.jsonValue()).toEqual(["navigating", "rerouting", "navigating"]);
  await runDevPanelAction(page, "Travel the route");

  await expect(page.getByTestId("arrival-sheet")).toBeVisible({ timeout: 120_000 });
  expect((await getSpokenTexts(page)).at(-1)).toContain("arrived");
});
