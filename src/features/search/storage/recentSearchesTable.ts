import type { Database } from "@/src/database/database.types";

const MAX_RECENT_SEARCH_COUNT = 8;

/** Resolves with the recent search texts, newest first. */
export async function selectRecentSearches(database: Database): Promise<string[]> {
  const rows = await database.queryRows<{ text: string }>(
    "SELECT text FROM recent_searches ORDER BY id DESC",
  );
  return rows.map((row) => row.text);
}

/** Replaces an entry that differs only in letter case, and drops the entries past the limit. */
export function insertRecentSearch(database: Database, text: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.executeStatement(
      "INSERT OR REPLACE INTO recent_searches (lowercase_text, text) VALUES (?, ?)",
      [text.toLowerCase(), text],
    );
    await transaction.executeStatement(
      `DELETE FROM recent_searches
       WHERE id NOT IN (SELECT id FROM recent_searches ORDER BY id DESC LIMIT ?)`,
      [MAX_RECENT_SEARCH_COUNT],
    );
  });
}

export async function deleteRecentSearches(database: Database): Promise<void> {
  await database.executeStatement("DELETE FROM recent_searches");
}
