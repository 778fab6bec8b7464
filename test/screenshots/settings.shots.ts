import { captureScreen } from "./captureScreen";
import { test } from "../e2e/support/fixtures";

test("settings", async ({ page, openApp }) => {
  await openApp({ path: "/settings", settings: { fogEnabled: true } });
  await page.getByText("Wanderglyph Pro").waitFor();
  await captureScreen(page, "settings");

  await page.getByText("Your data").evaluate((element) => element.scrollIntoView());
  await captureScreen(page, "settings-data");

  await page.getByText(/^Wanderglyph \d/).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, "settings-end");

  await page.getByRole("button", { name: "Erase all journey data" }).click();
  await captureScreen(page, "settings-erase");
  await page.getByRole("button", { name: "Cancel" }).click();

  await page.getByRole("button", { name: /^.?Back up and restore/ }).click();
  await page.getByText("Your journey lives only on this phone").waitFor();
  await captureScreen(page, "settings-backup");
});

test("credits", async ({ page, openApp }) => {
  await openApp({ path: "/credits" });
  await page.getByRole("button", { name: /OpenStreetMap/ }).click();
  await captureScreen(page, "credits");
});

test("recovery", async ({ page, openApp }) => {
  await openApp({ path: "/settings" });
  await page.getByText("Wanderglyph Pro").waitFor();
  await page.evaluate(() => {
    wanderglyph.services.MapView = () => {
      throw new Error("simulated rendering error");
    };
  });
  await page.getByRole("tab", { name: "Map" }).click();
  await page.getByText("Something went wrong").waitFor();
  await captureScreen(page, "recovery");
});
