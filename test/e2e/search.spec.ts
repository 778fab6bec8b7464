import { expect, test } from "./support/fixtures";
import { getOverlayFeatures, projectPosition, waitForMapIdle } from "./support/map";
import { pressButton } from "./support/pressButton";

function parseDistanceM(rowLabel: string) {
  const [, value, unit] = /([\d.]+) (m|km)$/.exec(rowLabel);
  return Number(value) * (unit === "km" ? 1000 : 1);
}

test("acceptance 3: cash machines are listed by distance, and one opens the Place Sheet", async ({
  page,
  openApp,
}) => {
  await openApp();
  await waitForMapIdle(page);

  await pressButton(page, "Where to?");
  await page.getByRole("searchbox").fill("cash machine");

  await expect(page.getByText("Nearest first")).toBeVisible();
  const rows = page.getByTestId("place-row");
  const labels = await rows.evaluateAll((elements) => elements.map((row) => row.ariaLabel));
  const distancesM = labels.map(parseDistanceM);
  expect(distancesM.length).toBeGreaterThan(1);
  expect(distancesM[0]).toBeLessThan(500);
  expect(distancesM).toEqual([...distancesM].sort((a, b) => a - b));

  await rows.first().click();

  const sheet = page.getByTestId("place-sheet");
  await expect(sheet.getByRole("heading")).toHaveText(labels[0].split(", ")[0]);
  await expect(sheet.getByRole("button", { name: "Directions" })).toBeInViewport();
});

test("the pin stays above the Place Sheet on a small phone", async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ path: "/search" });
  await page.getByRole("searchbox").fill("casino de monte carlo");
  await page
    .getByRole("button", { name: /^Casino de Monte.Carlo/ })
    .first()
    .click();
  await expect(page.getByRole("button", { name: "Directions" })).toBeInViewport();
  await waitForMapIdle(page);

  const [pin] = await getOverlayFeatures(page, "pin");
  const [lon, lat] = pin.geometry.coordinates;
  const pinPoint = await projectPosition(page, { lat, lon });

  const sheetBox = await page.getByTestId("place-sheet").boundingBox();
  expect(pinPoint.x).toBeCloseTo(160, 0);
  expect(pinPoint.y).toBeGreaterThan(60);
  expect(pinPoint.y).toBeLessThan(sheetBox.y - 20);
});

test("the list keeps its scroll offset after a visit to a place", async ({ page, openApp }) => {
  await openApp({ path: "/search" });
  await pressButton(page, "Food");
  await expect(page.getByText("Nearest first")).toBeVisible();
  const lastRow = page.getByTestId("place-row").last();
  await lastRow.click();

  await pressButton(page, "Close");

  await expect(lastRow).toBeInViewport();
});

test("a press on an alternative's time label selects its row", async ({ page, openApp }) => {
  await openApp({
    path: "/route-preview?lat=43.73916&lon=7.42802",
    settings: { travelMode: "cycle" },
  });
  const alternativeRow = page.getByTestId("route-row").nth(1);
  await expect(alternativeRow).not.toBeChecked();
  await waitForMapIdle(page);
  const labels = await getOverlayFeatures(page, "routeLabels");
  const [lon, lat] = labels[1].geometry.coordinates;
  const { x, y } = await projectPosition(page, { lat, lon });

  await page.mouse.click(x, y);

  await expect(alternativeRow).toBeChecked();
});
