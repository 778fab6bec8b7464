import { captureScreen, captureWithText } from "./captureScreen";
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

test("database of a newer release", async ({ page, openApp }) => {
  await openApp({ path: "/settings" });
  await page.getByText("Wanderglyph Pro").waitFor();
  await page.evaluate(() =>
    wanderglyph.services.database.executeScript("PRAGMA user_version = 99"),
  );
  await page.reload();
  await captureWithText(page, "can’t open your data", "storage-error");
});
