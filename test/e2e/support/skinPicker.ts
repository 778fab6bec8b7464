import { expect as baseExpect, type Page } from "@playwright/test";

// The skin benchmark runs without playwright.config.ts, which sets this timeout for tests.
const expect = baseExpect.configure({ timeout: 30_000 });

/** Waits for the sheet to rest, because a click scrolls an off-screen sheet into view. */
export async function openSkinPicker(page: Page) {
  await page.getByRole("button", { name: "Change skin" }).click();
  await expect(page.getByRole("radio", { name: "Coast skin" })).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId("skin-picker")).toBeInViewport({ ratio: 0.95 });
}

export async function selectPickerOption(page: Page, name: string | RegExp) {
  await page.getByRole("radio", { name }).click();
}
