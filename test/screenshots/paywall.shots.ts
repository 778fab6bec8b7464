import { captureScreen, captureWithText } from "./captureScreen";
import { test } from "../e2e/support/fixtures";
import { pressButton } from "../e2e/support/pressButton";

const PAYWALL = { path: "/paywall", settings: { activeSkinId: "pixel" } };

test("paywall", async ({ page, openApp }) => {
  await openApp(PAYWALL);
  await captureWithText(page, "Buy lifetime", "paywall");
  await page.getByText("Always free").evaluate((element) => element.scrollIntoView());
  await captureScreen(page, "paywall-scrolled");

  await pressButton(page, "Restore purchases");
  await captureWithText(page, "Nothing to restore", "paywall-nothing-to-restore");

  await page.getByRole("radio", { name: /^Yearly/ }).click();
  for (const [behavior, text] of [
    ["pending", "Waiting for approval"],
    ["cancelled", "Purchase cancelled"],
    ["refused", "The store declined"],
  ]) {
    await page.evaluate((value) => wanderglyph.billingStore.behavior.setState(value), behavior);
    await pressButton(page, /^Buy yearly/);
    await captureWithText(page, text, `paywall-${behavior}`);
  }

  await page.evaluate(() => wanderglyph.billingStore.grantPlan("yearly"));
  await pressButton(page, /^Buy yearly/);
  await captureWithText(page, "You already own Pro", "paywall-already-owned");
});

test("paywall without prices", async ({ page, openApp }) => {
  await openApp({ ...PAYWALL, devOptions: { startsOffline: true } });
  await captureWithText(page, "Can’t reach the store", "paywall-unreachable");

  await page.evaluate(() => {
    wanderglyph.billingStore.getProducts = () => new Promise(() => undefined);
  });
  await pressButton(page, "Retry");
  await captureWithText(page, "Loading prices", "paywall-loading");
});

test("terms and privacy", async ({ page, openApp }) => {
  await openApp(PAYWALL);
  await pressButton(page, "Terms");
  await captureWithText(page, "What Pro includes", "terms");
  await pressButton(page, "Back");
  await pressButton(page, "Privacy");
  await captureWithText(page, "Maps load by area", "privacy");
});
