import { openNodeConnection } from "@/dev/node/openNodeConnection";

import { migrateDatabase } from "./migrateDatabase";

const CREATE_ITEMS = "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('stored')";
const ADD_COLUMN = "ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 1";

test("migrateDatabase applies only the pending scripts and keeps the rows", async () => {
  const connection = await openNodeConnection();
  await migrateDatabase(connection, [CREATE_ITEMS]);

  await migrateDatabase(connection, [CREATE_ITEMS, ADD_COLUMN]);

  expect(await connection.queryRows("SELECT * FROM items")).toEqual([{ name: "stored", size: 1 }]);
});

test("migrateDatabase changes nothing when a later script fails", async () => {
  const connection = await openNodeConnection();
  await migrateDatabase(connection, [CREATE_ITEMS]);

  await expect(
    migrateDatabase(connection, [CREATE_ITEMS, ADD_COLUMN, "INVALID"]),
  ).rejects.toThrow();

  expect(await connection.queryRows("SELECT * FROM items")).toEqual([{ name: "stored" }]);
  expect(await connection.queryRows("PRAGMA user_version")).toEqual([{ user_version: 1 }]);
});

test("migrateDatabase rejects a database from a newer release", async () => {
  const connection = await openNodeConnection();
  await migrateDatabase(connection, [CREATE_ITEMS, ADD_COLUMN]);

  await expect(migrateDatabase(connection, [CREATE_ITEMS])).rejects.toThrow(
    "Database schema version 2 is newer than supported version 1",
  );
});
