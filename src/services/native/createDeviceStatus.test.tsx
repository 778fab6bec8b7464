import { setImmediate as flushPromises } from "node:timers/promises";

import { getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";

import { createDeviceStatus } from "./createDeviceStatus";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

it("reads the connection again on a return to the foreground", async () => {
  getNetworkStateAsync
    .mockResolvedValueOnce({ isConnected: false })
    .mockResolvedValueOnce({ isConnected: true });
  const { isOnline } = createDeviceStatus();
  await flushPromises();
  expect(isOnline.getState()).toBe(false);

  AppState.addEventListener.mock.lastCall[1]("active");
  await flushPromises();

  expect(isOnline.getState()).toBe(true);
});
