import { captureScreen } from "./captureScreen";
import { expect, test } from "../e2e/support/fixtures";

const PAYWALL = { path: "/paywall", settings: { activeSkinId: "pixel" } };

const pressButton = (page, name) => page.getByRole("button", { name }).click();

async function captureText(page, text, name) {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, name);
}

test("paywall", async ({ page, openApp }) => {
  await openApp(PAYWALL);
  await captureText(page, "Buy lifetime", "paywall");

  await pressButton(page, "Restore purchases");
  await captureText(page, "Nothing to restore", "paywall-nothing-to-restore");

  await page.getByRole("radio", { name: /^Yearly/ }).click();
  for (const [behavior, text] of [
    ["pending", "Waiting for approval"],
    ["cancelled", "Purchase cancelled"],
    ["refused", "The store declined"],
  ]) {
    await page.evaluate((value) => wanderglyph.billingStore.behavior.setState(value), behavior);
    await pressButton(page, /^Buy yearly/);
    await captureText(page, text, `paywall-${behavior}`);
  }

  await page.evaluate(() => wanderglyph.billingStore.grantPlan("yearly"));
  await pressButton(page, /^Buy yearly/);
  await captureText(page, "You already own Pro", "paywall-already-owned");
});

test("paywall without prices", async ({ page, openApp }) => {
  await openApp({ ...PAYWALL, devOptions: { startsOffline: true } });
  await captureText(page, "Can’t reach the store", "paywall-unreachable");

  await page.evaluate(() => {
    wanderglyph.billingStore.getProducts = () => new Promise(() => undefined);
  });
  await pressButton(page, "Retry");
  await captureText(page, "Loading prices", "paywall-loading");
});

test("terms and privacy", async ({ page, openApp }) => {
  await openApp(PAYWALL);
  await pressButton(page, "Terms");
  await captureText(page, "What Pro includes", "terms");
  await pressButton(page, "Back");
  await pressButton(page, "Privacy");
  await captureText(page, "Maps load by area", "privacy");
});
