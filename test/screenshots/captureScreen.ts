import path from "node:path";

import type { Page } from "@playwright/test";

import { findLayoutFaults } from "../e2e/support/findLayoutFaults";
import { expect, test } from "../e2e/support/fixtures";
import { waitForMapIdle } from "../e2e/support/map";

const LABEL_FADE_DURATION_MS = 400;

interface CaptureOptions {
  /** For a screen whose controls over the map hold more text than fits. */
  allowsTruncation?: boolean;
}

/** Writes `<name>.png` for the light variant, and `<name>.<variant>.png` for the others. */
export async function writeScreenshot(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  if (await page.evaluate(() => window.wanderglyphMaps?.length)) await waitForMapIdle(page);
  await page.waitForTimeout(LABEL_FADE_DURATION_MS);

  const variant = test.info().project.name;
  const fileName = variant === "light" ? `${name}.png` : `${name}.${variant}.png`;
  await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY ?? "", fileName) });
}

/** Writes a screenshot. A layout fault fails the test after its remaining screenshots are written. */
export async function captureScreen(page: Page, name: string, options: CaptureOptions = {}) {
  await writeScreenshot(page, name);

  const faults = await page.evaluate(findLayoutFaults, options);
  expect.soft(faults, `layout faults in ${name}`).toEqual([]);
}

export async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, name);
}
