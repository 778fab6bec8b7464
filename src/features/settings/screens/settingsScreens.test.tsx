import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import { toastQueue } from "@/src/components/common/toast";
import { COMMON_STRINGS } from "@/src/constant/strings";
import { selectExploredTotals } from "@/src/features/fog/data/exploredCellsTable";
import { renderApp } from "@/test/support/renderApp";

beforeEach(() => toastQueue.setState([]));

async function pressButton(name) {
  const buttons = await screen.findAllByRole("button", { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

async function renderWithExploredCells() {
  const { services } = await renderApp({ initialUrl: "/settings" });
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
  const { services } = await renderApp({ initialUrl: "/settings" });

  fireEvent.press(await screen.findByRole("switch", { name }));

  expect(services.settings.getState()[setting]).toBe(false);
});

test("a confirmed Reset fog deletes the explored cells", async () => {
  const getCellCount = await renderWithExploredCells();

  await pressButton("Reset fog");
  await screen.findByText("Reset the fog?");
  await pressButton("Reset fog");

  await waitFor(async () => expect(await getCellCount()).toBe(0));
});

test("a cancelled Erase all journey data deletes nothing", async () => {
  const getCellCount = await renderWithExploredCells();

  await pressButton("Erase all journey data");
  await pressButton("Cancel");

  expect(await getCellCount()).toBe(9);
});

test("Background location requests the permission", async () => {
  await renderApp({ initialUrl: "/settings" });

  await pressButton(/Background location/);

  expect(await screen.findByText("On – works in your pocket")).toBeOnTheScreen();
});

test("Background location shows an error when system settings fail to open", async () => {
  const { location } = await renderApp({ initialUrl: "/settings", permission: "denied" });
  jest.spyOn(location, "openSystemSettings").mockRejectedValue(new Error("no activity"));

  await pressButton(/Background location/);

  expect(await screen.findByText(COMMON_STRINGS.systemSettingsUnavailable)).toBeOnTheScreen();
});

test("a credit expands to its notice", async () => {
  await renderApp({ initialUrl: "/credits" });

  await pressButton(/OpenStreetMap/);

  expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
});
