import type { Page } from "@playwright/test";

/** Of several visible buttons named `name`, presses the last, which is on the topmost screen. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).filter({ visible: true }).last().click();
}
