import { createStore, type ReadableStore, type Store } from "@/src/utils/store";

export interface SimulatedNetwork {
  isFlightMode: Store<boolean>;
  /** True while the device is online and `isFlightMode` is false. */
  isOnline: ReadableStore<boolean>;
}

export function createSimulatedNetwork(isDeviceOnline: ReadableStore<boolean>): SimulatedNetwork {
  const isFlightMode = createStore(false);
  const isOnline = createStore(isDeviceOnline.getState());
  const updateIsOnline = () =>
    isOnline.setState(isDeviceOnline.getState() && !isFlightMode.getState());

  isDeviceOnline.subscribe(updateIsOnline);
  isFlightMode.subscribe(updateIsOnline);
  return { isFlightMode, isOnline };
}
