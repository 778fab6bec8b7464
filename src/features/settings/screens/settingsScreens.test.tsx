import { fireEvent, screen, waitFor } from "expo-router/testing-library";

import { COMMON_STRINGS } from "@/src/constant/strings";
import { selectExploredTotals } from "@/src/features/fog/data/exploredCellsTable";
import { advanceTime } from "@/test/support/advanceTime";
import { createMemoryStorage } from "@/test/support/createMemoryStorage";
import { renderApp } from "@/test/support/renderApp";
import { pressControl } from "@/test/support/screenActions";
import { createMockHomeWidget } from "@/test/support/widgetFixtures";

const renderSettings = (options) => renderApp({ initialUrl: "/settings", ...options });

/** The dialog's button has the name of the row that opened it, and is rendered after it. */
async function confirmDialog(name) {
  fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
  await advanceTime();
}

async function renderWithExploredCells() {
  const { services } = await renderSettings();
  const getCellCount = async () => (await selectExploredTotals(services.database)).cellCount;
  await waitFor(async () => expect(await getCellCount()).toBe(9));
  return getCellCount;
}

test.each([
  ["Voice prompts", "voice"],
  ["Fog of war", "fogEnabled"],
  ["Record journey", "recordJourney"],
  ["Anonymous analytics", "analytics"],
])("the %s switch turns off %s", async (name, setting) => {
  const { services } = await renderSettings();

  await pressControl(name, "switch");

  expect(services.settings.getState()[setting]).toBe(false);
});

test("the units toggle updates the units setting", async () => {
  const { services } = await renderSettings();

  await pressControl("Imperial", "radio");

  expect(services.settings.getState().units).toBe("imperial");
});

test("a failed write shows an error toast", async () => {
  const keyValueStorage = {
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error("disk full")),
  };
  await renderSettings({ services: { keyValueStorage } });

  await pressControl("Voice prompts", "switch");

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

test("a confirmed Reset fog deletes the explored cells", async () => {
  const getCellCount = await renderWithExploredCells();

  await pressControl("Reset fog");
  await screen.findByText("Reset the fog?");
  await confirmDialog("Reset fog");

  await waitFor(async () => expect(await getCellCount()).toBe(0));
});

test("a confirmed Erase all journey data deletes the explored cells", async () => {
  const getCellCount = await renderWithExploredCells();

  await pressControl("Erase all journey data");
  await confirmDialog("Erase all journey data");

  await waitFor(async () => expect(await getCellCount()).toBe(0));
});

test("a cancelled Erase all journey data deletes nothing", async () => {
  const getCellCount = await renderWithExploredCells();

  await pressControl("Erase all journey data");
  await pressControl("Cancel");

  expect(await getCellCount()).toBe(9);
});

test("Background location requests the permission", async () => {
  await renderSettings();

  await pressControl(/Background location/);

  expect(await screen.findByText("On – works in your pocket")).toBeOnTheScreen();
});

test("Background location shows an error when system settings fail to open", async () => {
  const { location } = await renderSettings({ permission: "denied" });
  jest.spyOn(location, "openSystemSettings").mockRejectedValue(new Error("no activity"));

  await pressControl(/Background location/);

  expect(await screen.findByText(COMMON_STRINGS.systemSettingsUnavailable)).toBeOnTheScreen();
});

test("Restore purchases restores the store account's plan", async () => {
  const { billingStore, services } = await renderSettings();
  await billingStore.grantPlan("lifetime");

  await pressControl("Restore purchases");

  expect((await services.purchases.getCurrentEntitlement()).plan).toBe("lifetime");
});

test.each([
  ["ios", "Tap Add Widget, then Done."],
  ["android", "Tap Widgets and find Wanderglyph."],
])("Widget help lists the steps for the %s widget host", async (platform, expectedStep) => {
  await renderSettings({ services: { homeWidget: createMockHomeWidget({ platform }) } });

  await pressControl("Widget help");

  expect(screen.getByText(expectedStep)).toBeOnTheScreen();
});

test("a credit expands to its notice", async () => {
  await renderSettings();
  await pressControl("Credits and licences");

  await pressControl(/OpenStreetMap/);

  expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
});
