import { PNG } from "pngjs";

import { expect, test } from "./support/fixtures";
import { pressButton } from "./support/pressButton";
import { openSkinPicker, selectPickerOption } from "./support/skinPicker";

async function readWidgetImage(page) {
  const dataUri = await page.getByTestId("widget-medium").locator("img").last().getAttribute("src");
  return PNG.sync.read(Buffer.from(dataUri.split(",")[1], "base64"));
}

function getChangedPixelRatio(first, second) {
  const pixelCount = first.width * first.height;
  let changedCount = 0;
  for (let offset = 0; offset < pixelCount * 4; offset += 4) {
    if (first.data.readUInt32BE(offset) !== second.data.readUInt32BE(offset)) changedCount++;
  }
  return changedCount / pixelCount;
}

test("acceptance 12: the widget shows a new skin at its next refresh", async ({
  page,
  openApp,
}) => {
  const widget = page.getByTestId("widget-medium");
  await openApp({ devOptions: { isPanelVisible: true } });
  await pressButton(page, "Open dev panel");
  await pressButton(page, "Add widget");
  await expect(widget).toHaveAccessibleName(/in the Coast skin/);
  const coastImage = await readWidgetImage(page);
  await pressButton(page, "Close");

  await openSkinPicker(page);
  await selectPickerOption(page, "Pixel skin");
  await pressButton(page, "Open dev panel");
  await expect(page.getByText(/Next refresh at/)).toBeVisible();
  await expect(widget).toHaveAccessibleName(/in the Coast skin/);

  await pressButton(page, "Skip 15 minutes");
  await expect(widget).toHaveAccessibleName(/in the Pixel skin/);
  await expect
    .poll(async () => getChangedPixelRatio(coastImage, await readWidgetImage(page)))
    .toBeGreaterThan(0.9);
});

test("widget help previews the widget's state without location", async ({ page, openApp }) => {
  await openApp({ path: "/widget-help", permission: "denied" });

  await expect(page.getByTestId("widget-small")).toHaveAccessibleName(/^Location is off/);
});
