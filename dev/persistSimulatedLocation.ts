import type { KeyValueStorage } from "@/src/services/types/device.types";

import type { SimulatedLocation, SimulatedLocationState } from "./location/createSimulatedLocation";

const STORAGE_KEY = "dev.location";

type StoredState = Partial<
  Pick<SimulatedLocationState, "position" | "permission" | "backgroundPermission">
>;

/** Persists the position and the permissions of `location` across a reload, as a phone does. */
export function persistSimulatedLocation(
  location: SimulatedLocation,
  storage: KeyValueStorage,
): SimulatedLocation {
  function saveState(): void {
    const { position, permission, backgroundPermission } = location.state.getState();
    const state: StoredState = { position, permission, backgroundPermission };
    void storage.setItem(STORAGE_KEY, JSON.stringify(state));
  }

  async function restoreState(): Promise<void> {
    const json = await storage.getItem(STORAGE_KEY);
    const { position, ...permissions }: StoredState = JSON.parse(json ?? "{}");
    location.setConditions(permissions);
    if (position) await location.setPosition(position);
    location.state.subscribe(saveState);
  }

  const restoration = restoreState();
  return { ...location, getPermissions: () => restoration.then(location.getPermissions) };
}
