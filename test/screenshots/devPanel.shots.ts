import { writeScreenshot } from "./captureScreen";
import { test } from "../e2e/support/fixtures";

test("dev panel", async ({ page, openApp }) => {
  await openApp({ devOptions: { isPanelVisible: true } });
  await page.getByRole("tab", { name: "Map" }).waitFor();
  await writeScreenshot(page, "dev-panel-closed");

  await page.getByRole("button", { name: "Open dev panel" }).click();
  await writeScreenshot(page, "dev-panel");
});
