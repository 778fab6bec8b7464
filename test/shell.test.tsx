import { act, fireEvent, screen } from "expo-router/testing-library";

import { createMemoryStorage } from "./support/createMemoryStorage";
import { renderApp } from "./support/renderApp";

const FRESH_INSTALL = { settings: { hasCompletedOnboarding: false }, permission: "undetermined" };

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

describe("First launch", () => {
  test("Use my location requests foreground permission only", async () => {
    const { location } = await renderApp(FRESH_INSTALL);
    await pressControl("button", "Use my location");
    expect(await location.getPermissions()).toMatchObject({
      foreground: "granted",
      background: "undetermined",
    });
  });

  test("Not now opens the map without a permission prompt", async () => {
    const { location } = await renderApp(FRESH_INSTALL);
    await pressControl("button", "Not now");
    expect(await screen.findByTestId("fake-map")).toBeOnTheScreen();
    expect((await location.getPermissions()).foreground).toBe("undetermined");
  });
});

describe("tab bar", () => {
  test("opens and selects the pressed tab", async () => {
    await renderApp();
    await pressControl("tab", "Offline");
    expect(screen).toHavePathname("/offline");
    expect(screen.getByRole("tab", { name: "Offline" })).toBeSelected();
  });

  test("is hidden on Search", async () => {
    await renderApp();
    await pressControl("button", /Where to/);
    expect(screen.queryByRole("tab", { name: "Map" })).toBeNull();
  });
});

describe("settings rows", () => {
  test("the units toggle updates the units setting", async () => {
    const { services } = await renderApp({ initialUrl: "/settings" });
    await pressControl("radio", "Imperial");
    expect(services.settings.getState().units).toBe("imperial");
  });

  test("a failed write shows an error toast", async () => {
    const keyValueStorage = {
      ...createMemoryStorage(),
      setItem: () => Promise.reject(new Error("disk full")),
    };
    await renderApp({ initialUrl: "/settings", services: { keyValueStorage } });
    await pressControl("switch", "Voice prompts");
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  });
});

test("an unknown link offers the map", async () => {
  await renderApp({ initialUrl: "/unknown" });
  await pressControl("button", "Open the map");
  expect(screen).toHavePathname("/");
});
