import { openNodeConnection } from "@/dev/node/openNodeConnection";

import { createDatabase } from "./createDatabase";

async function createDatabaseWithTable() {
  const database = createDatabase(openNodeConnection);
  await database.executeScript("CREATE TABLE items (name TEXT)");
  return database;
}

test("runTransaction rolls back when the task rejects", async () => {
  const database = await createDatabaseWithTable();

  const result = database.runTransaction(async (transaction) => {
    await transaction.executeStatement("INSERT INTO items VALUES (?)", ["first"]);
    throw new Error("task failed");
  });

  await expect(result).rejects.toThrow("task failed");
  expect(await database.queryRows("SELECT * FROM items")).toEqual([]);
});

test("a concurrent statement is not undone by the rollback of a transaction", async () => {
  const database = await createDatabaseWithTable();

  await Promise.allSettled([
    database.runTransaction(async () => {
      await new Promise((resolve) => setTimeout(resolve, 5));
      throw new Error("task failed");
    }),
    database.executeStatement("INSERT INTO items VALUES (?)", ["concurrent"]),
  ]);

  expect(await database.queryRows("SELECT * FROM items")).toEqual([{ name: "concurrent" }]);
});

test("waitUntilOpen opens the connection again after a failure", async () => {
  const openConnection = jest.fn(openNodeConnection).mockRejectedValueOnce(new Error("locked"));
  const database = createDatabase(openConnection);

  await expect(database.waitUntilOpen()).rejects.toThrow("locked");
  await expect(database.waitUntilOpen()).resolves.toBeUndefined();
});
