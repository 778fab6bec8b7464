import { expect, test } from "./support/fixtures";
import { waitForMapIdle } from "./support/map";
import { pressButton } from "./support/pressButton";
import { openSkinPicker } from "./support/skinPicker";

test.use({ reducedMotion: "no-preference" });

test("Close slides a sheet out", async ({ page, openApp }) => {
  await openApp();
  await openSkinPicker(page);
  const animatedTexts = await page.evaluateHandle(() => {
    const texts = [];
    addEventListener("animationstart", ({ target }) => texts.push((target as Node).textContent));
    return texts;
  });

  await pressButton(page, "Close");

  await expect
    .poll(() => animatedTexts.jsonValue())
    .toEqual([expect.stringContaining("Choose a skin")]);
  await expect(page.getByTestId("skin-picker")).toBeHidden();
});

test("the tab indicator has its width when the tab bar mounts", async ({ page, openApp }) => {
  await openApp({ path: "/search" });
  await page.getByRole("searchbox").waitFor();
  const widths = await page.evaluateHandle(() => {
    const widths = [];
    new MutationObserver(() => {
      const indicator = document.querySelector("[role=tablist] > :first-child > *");
      if (indicator) widths.push(indicator.clientWidth);
    }).observe(document.body, { subtree: true, childList: true });
    return widths;
  });

  await pressButton(page, "Back");

  await expect.poll(() => widths.evaluate((values) => values.at(0))).toBeGreaterThan(0);
});

test("a skin switch fades through the new look's color", async ({ page, openApp }) => {
  await openApp();
  await waitForMapIdle(page);
  await openSkinPicker(page);
  const overlay = page.getByTestId("look-transition");
  const opacities = await overlay.evaluateHandle((element) => {
    const values = [];
    new MutationObserver(() => values.push(Number(element.style.opacity))).observe(element, {
      attributeFilter: ["style"],
    });
    return values;
  });

  await page.getByRole("radio", { name: "Neon skin" }).click();

  await expect.poll(() => opacities.evaluate((values) => Math.max(...values))).toBe(1);
  await expect(overlay).toHaveCSS("opacity", "0");
});
