import { setImmediate as flushPromises } from "node:timers/promises";

import { openDatabaseAsync } from "expo-sqlite";

import { closeSqliteConnection, openSqliteConnection } from "./openSqliteConnection";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

it("closeSqliteConnection waits for the running statement", async () => {
  const calls = [];
  openDatabaseAsync.mockResolvedValue({
    execAsync: () => flushPromises().then(() => calls.push("statement finished")),
    closeAsync: async () => calls.push("closed"),
  });
  const connection = await openSqliteConnection();

  await Promise.all([connection.executeScript("VACUUM"), closeSqliteConnection()]);

  expect(calls).toEqual(["statement finished", "closed"]);
});
