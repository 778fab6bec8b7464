import { openNodeConnection } from "@/dev/node/openNodeConnection";
import { createDatabase } from "@/src/database/createDatabase";

import {
  deleteRecentSearches,
  insertRecentSearch,
  selectRecentSearches,
} from "./recentSearchesTable";

async function createDatabaseWithSearches(texts) {
  const database = createDatabase(openNodeConnection);
  for (const text of texts) await insertRecentSearch(database, text);
  return database;
}

test("a repeated search moves to the front, whatever its letter case", async () => {
  const database = await createDatabaseWithSearches(["école", "casino", "École"]);

  expect(await selectRecentSearches(database)).toEqual(["École", "casino"]);
});

test("only the eight newest searches are kept", async () => {
  const database = await createDatabaseWithSearches([..."abcdefghij"]);

  expect(await selectRecentSearches(database)).toEqual([..."jihgfedc"]);
});

test("deleteRecentSearches removes every search", async () => {
  const database = await createDatabaseWithSearches(["casino", "'; DROP TABLE saved_places; --"]);

  await deleteRecentSearches(database);

  expect(await selectRecentSearches(database)).toEqual([]);
});
