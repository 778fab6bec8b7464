import { findLayoutFaults } from "./support/findLayoutFaults";
import { expect, test } from "./support/fixtures";
import { getPreviewOptions, pressStart } from "./support/navigation";

test.use({ viewport: { width: 320, height: 568 }, fontScale: 2 });

function expectNoLayoutFaults(page) {
  return expect.poll(() => page.evaluate(findLayoutFaults, {})).toEqual([]);
}

test("Journey fits a small phone at 200% text", async ({ page, openApp }) => {
  await openApp({ path: "/journey" });
  await page.getByRole("heading", { name: "Achievements" }).waitFor();
  await page.evaluate(() => wanderglyph.loadDemoJourney());
  await page.getByRole("heading", { name: "Streak calendar" }).waitFor();

  await expectNoLayoutFaults(page);
});

for (const [name, path, text] of [
  ["Settings", "/settings", "Wanderglyph Pro"],
  ["Paywall", "/paywall", "Buy lifetime"],
]) {
  test(`${name} fits a small phone at 200% text`, async ({ page, openApp }) => {
    await openApp({ path });
    await page.getByText(text).waitFor();

    await expectNoLayoutFaults(page);
  });
}

test("Navigation fits a small phone at 200% text", async ({ page, openApp }) => {
  await openApp(getPreviewOptions("walk"));
  await pressStart(page);

  await expectNoLayoutFaults(page);
});
