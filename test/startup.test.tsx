import { fireEvent, screen } from "expo-router/testing-library";

import { openNodeConnection } from "@/dev/node/openNodeConnection";
import { createDatabase } from "@/src/database/createDatabase";

import { renderApp } from "./support/renderApp";

test("a fresh install opens First launch", async () => {
  await renderApp({ settings: { hasCompletedOnboarding: false }, permission: "undetermined" });

  expect(await screen.findByRole("button", { name: "Use my location" })).toBeOnTheScreen();
});

test("finishing First launch opens the map", async () => {
  await renderApp({ settings: { hasCompletedOnboarding: false }, permission: "undetermined" });

  fireEvent.press(await screen.findByRole("button", { name: "Use my location" }));

  expect(await screen.findByTestId("fake-map")).toBeOnTheScreen();
});

test("a database from a newer release shows the storage error", async () => {
  const connection = await openNodeConnection();
  await connection.executeScript("PRAGMA user_version = 1000");

  await renderApp({ services: { database: createDatabase(async () => connection) } });

  expect(await screen.findByText("Wanderglyph can’t open your data")).toBeOnTheScreen();
});
