import { screen, waitFor } from "expo-router/testing-library";

import { openNodeConnection } from "@/dev/node/openNodeConnection";
import { createDatabase } from "@/src/database/createDatabase";

import { renderApp } from "./support/renderApp";

test("a database from a newer release shows the storage error", async () => {
  const connection = await openNodeConnection();
  await connection.executeScript("PRAGMA user_version = 1000");

  await renderApp({ services: { database: createDatabase(async () => connection) } });

  expect(await screen.findByText("Wanderglyph can’t open your data")).toBeOnTheScreen();
});

describe("a rendering error", () => {
  function ThrowingMapView() {
    throw new RangeError("No tile at 43.73, 7.42");
  }

  beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => undefined));
  afterEach(() => jest.restoreAllMocks());

  test("shows the recovery screen", async () => {
    await renderApp({ services: { MapView: ThrowingMapView } });

    expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();
  });

  test("is reported without its message", async () => {
    const { analyticsLog } = await renderApp({ services: { MapView: ThrowingMapView } });

    await waitFor(() => expect(analyticsLog.entries.getState()).toHaveLength(1));

    expect(analyticsLog.entries.getState()[0].kind).toBe("RangeError");
    expect(JSON.stringify(analyticsLog.entries.getState())).not.toContain("43.73");
  });
});
