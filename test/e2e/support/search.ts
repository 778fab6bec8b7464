import type { Page } from "@playwright/test";

import { pressButton } from "./pressButton";

/** Goes from Search through the first result for `text` and its Place Sheet to Route Preview. */
export async function previewRouteTo(page: Page, text: string) {
  await page.getByRole("searchbox").fill(text);
  await page.getByTestId("place-row").first().click();
  await pressButton(page, "Directions");
}
