import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { getSpriteUrl } from "./support/map";
import { getSpokenTexts, pressStart, recordSessionStates } from "./support/navigation";

async function pressInDevPanel(page: Page, buttonName: string) {
  await page.getByRole("button", { name: "Open dev panel" }).click();
  await page.getByRole("radio", { name: "16×" }).click();
  await page.getByRole("button", { name: buttonName }).click();
  await page.getByRole("button", { name: "Close" }).last().click();
}

test("the README's first trip works from First launch to arrival", async ({ page, openApp }) => {
  await openApp({
    settings: { hasCompletedOnboarding: false, fogEnabled: true },
    permission: "undetermined",
    devOptions: { isPanelVisible: true },
  });
  await page.getByRole("button", { name: "Use my location" }).click();
  await expect.poll(() => getSpriteUrl(page)).toContain("coast");

  await page.getByText("Where to?").click();
  await page.getByRole("searchbox").fill("cash machine");
  await page.getByTestId("place-row").nth(2).click();
  await page.getByRole("button", { name: "Directions" }).click();
  for (const mode of [/^Drive/, /^Cycle/, /^Walk/]) {
    await page.getByRole("radio", { name: mode }).click();
    await expect(page.getByTestId("route-row").first()).toContainText("arrive");
  }
  await pressStart(page);
  const states = await recordSessionStates(page);

  await page.getByRole("button", { name: "Change skin" }).click();
  await page.getByRole("radio", { name: /sketch/i }).click();
  await page.getByRole("button", { name: "Close" }).click();
  await expect.poll(() => getSpriteUrl(page)).toContain("sketch");

  await pressInDevPanel(page, "Leave the route");
  await expect.poll(() => states.jsonValue()).toEqual(["navigating", "rerouting", "navigating"]);
  await pressInDevPanel(page, "Travel the route");

  await expect(page.getByTestId("arrival-sheet")).toBeVisible({ timeout: 120_000 });
  expect((await getSpokenTexts(page)).at(-1)).toContain("arrived");
});
