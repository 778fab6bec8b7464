import { expect as baseExpect, type Page } from "@playwright/test";

import { pressButton } from "./pressButton";

// The skin benchmark runs without playwright.config.ts, which sets this timeout for tests.
const expect = baseExpect.configure({ timeout: 30_000 });

/** Waits for the sheet to rest, because a click scrolls an off-screen sheet into view. */
export async function openSkinPicker(page: Page) {
  await pressButton(page, "Change skin");
  await expect(page.getByRole("radio", { name: "Coast skin" })).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId("skin-picker")).toBeInViewport({ ratio: 0.95 });
}

export async function selectPickerOption(page: Page, name: string | RegExp) {
  await page.getByRole("radio", { name }).click();
}

/** Opens the Skin Picker, selects `skinName` and closes the picker. */
export async function switchSkin(page: Page, skinName: string) {
  await openSkinPicker(page);
  await selectPickerOption(page, `${skinName} skin`);
  await pressButton(page, "Close");
}
