import { screen } from "expo-router/testing-library";

import { renderApp } from "./support/renderApp";
import { pressControl } from "./support/screenActions";

describe("First launch", () => {
  function renderFreshInstall(initialUrl) {
    return renderApp({
      initialUrl,
      settings: { hasCompletedOnboarding: false },
      permission: "undetermined",
    });
  }

  test("opens on a fresh install, and says that location stays on the phone", async () => {
    await renderFreshInstall();
    expect(screen.getByText("Your location stays on this phone")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Use my location" })).toBeOnTheScreen();
  });

  test.each(["/search", "/paywall", "/region-selector", "/journey/day/2027-01-01"])(
    "opens in place of the deep link %s",
    async (url) => {
      await renderFreshInstall(url);
      expect(screen.getByRole("button", { name: "Use my location" })).toBeOnTheScreen();
    },
  );

  test("Use my location requests foreground permission only", async () => {
    const { location } = await renderFreshInstall();
    await pressControl("Use my location");
    expect(await location.getPermissions()).toMatchObject({
      foreground: "granted",
      background: "undetermined",
    });
  });

  test("Use my location opens the map", async () => {
    await renderFreshInstall();
    await pressControl("Use my location");
    expect(screen.getByTestId("fake-map")).toBeOnTheScreen();
  });

  test("Not now opens the map without a permission prompt", async () => {
    const { location } = await renderFreshInstall();
    await pressControl("Not now");
    expect(screen.getByTestId("fake-map")).toBeOnTheScreen();
    expect((await location.getPermissions()).foreground).toBe("undetermined");
  });
});

describe("tab bar", () => {
  test("lists Map, Journey, Offline and Settings", async () => {
    await renderApp();
    const tabs = screen.getAllByRole("tab");
    expect(tabs).toHaveLength(4);
    for (const [index, name] of ["Map", "Journey", "Offline", "Settings"].entries()) {
      expect(tabs[index]).toHaveAccessibleName(name);
    }
  });

  test("opens and selects the pressed tab", async () => {
    await renderApp();
    await pressControl("Offline", "tab");
    expect(screen).toHavePathname("/offline");
    expect(screen.getByRole("tab", { name: "Offline" })).toBeSelected();
  });

  test("is hidden on Search", async () => {
    await renderApp();
    await pressControl(/Where to/);
    expect(screen.queryByRole("tab", { name: "Map" })).toBeNull();
  });
});

test("an unknown link offers the map", async () => {
  await renderApp({ initialUrl: "/unknown" });
  await pressControl("Open the map");
  expect(screen).toHavePathname("/");
});
