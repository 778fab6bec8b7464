import { captureScreen, captureWithText } from "./captureScreen";
import { test } from "../e2e/support/fixtures";
import { pickFile, VALLETTA_GPX } from "../e2e/support/journey";
import { pressButton } from "../e2e/support/pressButton";

const JOURNEY_OPTIONS = { path: "/journey", settings: { fogEnabled: true } };

function scrollToSection(page, name) {
  return page
    .getByRole("heading", { name })
    .evaluate((heading) => heading.parentElement.parentElement.scrollIntoView());
}

async function waitForToastToHide(page) {
  await page.getByRole("alert").waitFor({ state: "hidden" });
}

async function openDemoJourney(page, openApp) {
  await openApp(JOURNEY_OPTIONS);
  await page.getByRole("heading", { name: "Achievements" }).waitFor();
  await page.evaluate(() => wanderglyph.loadDemoJourney());
  await page.getByRole("heading", { name: "Streak calendar" }).waitFor();
  await waitForToastToHide(page);
}

test("journey first day", async ({ page, openApp }) => {
  await openApp(JOURNEY_OPTIONS);
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "journey-achievement-toast");
  await waitForToastToHide(page);
  await captureScreen(page, "journey-first-day");
});

test("journey lists", async ({ page, openApp }) => {
  await openDemoJourney(page, openApp);
  await captureScreen(page, "journey");
  for (const name of ["Streak calendar", "Countries", "History", "Achievements", "Your data"]) {
    await scrollToSection(page, name);
    await captureScreen(page, `journey-section-${name.toLowerCase().replace(" ", "-")}`);
  }

  for (const name of ["countries", "achievements", "history"]) {
    await pressButton(page, `See all ${name}`);
    await captureScreen(page, `journey-${name}`);
    await pressButton(page, /^Back$/);
  }
});

test("day detail", async ({ page, openApp }) => {
  await openDemoJourney(page, openApp);
  await pressButton(page, /^Yesterday/);
  await page.getByTestId("day-sheet").waitFor();
  await captureScreen(page, "journey-day");
  await pressButton(page, "Delete");
  await captureScreen(page, "journey-day-delete");
});

test("journey transfers", async ({ page, openApp }) => {
  await openApp({ ...JOURNEY_OPTIONS, permission: "denied" });
  await page.getByRole("heading", { name: "Achievements" }).waitFor();
  await captureScreen(page, "journey-location-off");

  await pickFile(page, /Restore a backup/, VALLETTA_GPX);
  await page.getByText("The backup could not be restored").waitFor();
  await captureScreen(page, "journey-restore-failed");

  await pressButton(page, "OK");
  await pickFile(page, /Import GPX/, VALLETTA_GPX);
  await page.getByText("Trips imported").waitFor();
  await captureScreen(page, "journey-imported");

  await pressButton(page, "OK");
  await waitForToastToHide(page);
  await page.evaluate(() => {
    wanderglyph.services.fileExchange.shareFile = () => new Promise(() => {});
  });
  await pressButton(page, /Back up/);
  await captureScreen(page, "journey-backup-progress");
});

test("missing day", async ({ page, openApp }) => {
  await openApp({ path: "/journey/day/2020-01-01" });
  await page.getByRole("button", { name: "Open Journey" }).waitFor();
  await captureScreen(page, "journey-day-not-found");
});

test("journey with recording off", async ({ page, openApp }) => {
  await openApp({ path: "/journey", settings: { recordJourney: false } });
  await captureWithText(page, "Journey recording is off", "journey-recording-off");

  await page.evaluate(() => wanderglyph.router.push("/journey/countries"));
  await captureWithText(page, "No countries yet", "journey-countries-empty");
  await page.evaluate(() => wanderglyph.router.push("/journey/history"));
  await captureWithText(page, "No days yet", "journey-history-empty");
});

test("journey that does not load", async ({ page, openApp }) => {
  await openApp({ path: "/settings" });
  await page.getByText("Wanderglyph Pro").waitFor();
  await page.evaluate(() => {
    wanderglyph.journey.getOverview = () =>
      new Promise((_, reject) => (globalThis.rejectOverview = reject));
    wanderglyph.router.navigate("/journey");
  });
  await captureWithText(page, "Loading", "journey-loading");

  await page.evaluate(() => globalThis.rejectOverview(new Error("simulated")));
  await captureWithText(page, "could not be loaded", "journey-load-failed");
});
