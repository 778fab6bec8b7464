import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { type ComponentType, useEffect } from "react";
import { AppState } from "react-native";

import { closeSqliteConnection } from "./openSqliteConnection";

const getTimeZone = () => getCalendars()[0].timeZone;

/**
 * On Android, expo-sqlite leaves its connections open on a reload, so an unfinished transaction
 * would hold the write lock until the process ends.
 */
async function reloadRuntime(reason: string): Promise<void> {
  // A second call finds the connection closed, and rejects.
  await closeSqliteConnection().catch(() => undefined);
  await reloadAppAsync(reason);
}

/**
 * Background location keeps one JS runtime alive for days, and two faults then last until it is
 * replaced. A reload loses no data: the journey and the trip are stored, as for a killed process.
 *
 * - Hermes caches the UTC offset, so arrival times and day keys ignore a change of time zone.
 * - expo-speech shuts its engine down with Android's activity, and never starts it again.
 */
export function withRuntimeReload(Root: ComponentType): ComponentType {
  const initialTimeZone = getTimeZone();
  /** The root mounts once per activity. */
  let mountCount = 0;

  function reloadIfStale(): void {
    // Android can reload only from a resumed activity, and the root may mount before that.
    if (AppState.currentState !== "active") return;
    if (mountCount > 1) void reloadRuntime("The activity was recreated");
    else if (getTimeZone() !== initialTimeZone) void reloadRuntime("The time zone changed");
  }

  function handleMount(): void {
    mountCount++;
    reloadIfStale();
  }

  AppState.addEventListener("change", reloadIfStale);

  return function ReloadingRoot() {
    useEffect(handleMount, []);
    return <Root />;
  };
}
