import type { Page } from "@playwright/test";

import type { Bounds } from "@/src/types/geo.types";

import { expect } from "./fixtures";
import { pressButton } from "./pressButton";

export const MONACO_AREA: Bounds = [7.408, 43.724, 7.441, 43.752];

export function getSelectorPath(area: Bounds): string {
  return `/region-selector?area=${area}`;
}

export function getRegionCard(page: Page, name: string) {
  return page.getByTestId("region-card").filter({ has: page.getByText(name, { exact: true }) });
}

export function getOfflineChip(page: Page) {
  return page.getByRole("button", { name: "Offline – download this area" });
}

export function setFlightMode(page: Page, isOn: boolean) {
  return page.evaluate((value) => wanderglyph.network.isFlightMode.setState(value), isOn);
}

/** Submits the Region Selector for `area`, from any screen of a running app. */
export async function addRegion(page: Page, name: string, area: Bounds) {
  await page.getByRole("tab", { name: "Offline" }).click();
  await page.evaluate((path) => wanderglyph.router.push(path), getSelectorPath(area));
  await expect(page.getByTestId("estimated-size")).toContainText(/\d/);
  await page.getByRole("textbox", { name: "Region name" }).fill(name);
  await pressButton(page, "Download");
  await expect(getRegionCard(page, name)).toBeVisible();
}

export async function downloadRegion(page: Page, name: string, area: Bounds) {
  await addRegion(page, name, area);
  await expect(getRegionCard(page, name)).toContainText("Ready");
}

/** Drags a corner handle of the Region Selector by an offset in points. */
export async function dragCorner(page: Page, name: string, offset: { x: number; y: number }) {
  const { x, y, width, height } = await page.getByRole("slider", { name }).boundingBox();
  const start = { x: x + width / 2, y: y + height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 4 });
  await page.mouse.up();
}
