import path from "node:path";

import type { Page } from "@playwright/test";

import { test } from "../e2e/support/fixtures";
import { waitForMapIdle } from "../e2e/support/map";

const LABEL_FADE_DURATION_MS = 400;

/** Writes `<name>.png` for the light variant, and `<name>.<variant>.png` for the others. */
export async function captureScreen(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  if (await page.evaluate(() => window.wanderglyphMaps?.length)) await waitForMapIdle(page);
  await page.waitForTimeout(LABEL_FADE_DURATION_MS);

  const variant = test.info().project.name;
  const fileName = variant === "light" ? `${name}.png` : `${name}.${variant}.png`;
  await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY ?? "", fileName) });
}
