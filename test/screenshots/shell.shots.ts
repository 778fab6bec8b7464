import { captureScreen } from "./captureScreen";
import { test } from "../e2e/support/fixtures";

test("first launch", async ({ page, openApp }) => {
  await openApp({ settings: { hasCompletedOnboarding: false }, permission: "undetermined" });
  await page.getByRole("button", { name: "Use my location" }).waitFor();
  await captureScreen(page, "first-launch");
});

test("unknown link", async ({ page, openApp }) => {
  await openApp({ path: "/unknown" });
  await page.getByRole("button", { name: "Open the map" }).waitFor();
  await captureScreen(page, "not-found");
});
