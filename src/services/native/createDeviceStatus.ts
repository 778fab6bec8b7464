import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";

import { createStore } from "@/src/utils/store";

import type { DeviceStatus } from "../types/device.types";

export function createDeviceStatus(): DeviceStatus {
  const isOnline = createStore(true);
  // `isInternetReachable` is false on an Android network that reaches only a local map data host.
  const applyNetworkState = (state: NetworkState) => isOnline.setState(state.isConnected !== false);
  // A failed read keeps the previous state.
  const refreshNetworkState = () => getNetworkStateAsync().then(applyNetworkState, () => undefined);
  void refreshNetworkState();
  addNetworkStateListener(applyNetworkState);

  // iOS reports "inactive" under a system dialog, while the app is still on screen.
  const isForeground = createStore(AppState.currentState !== "background");
  AppState.addEventListener("change", (status) => {
    isForeground.setState(status !== "background");
    // Android reports no connection while it blocks a background app, and no event when that ends.
    if (status === "active") void refreshNetworkState();
  });

  return { isOnline, isForeground };
}
