import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { DATABASE_FILE_NAME } from "@/src/services/native/openSqliteConnection";

/** Overwrites the app's database with the SQLite file at `url`. Reload the app afterwards. */
export async function replaceDatabase(url: string): Promise<void> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);

  await backupDatabaseAsync({
    sourceDatabase: await deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer())),
    destDatabase: await openDatabaseAsync(DATABASE_FILE_NAME),
  });
}
