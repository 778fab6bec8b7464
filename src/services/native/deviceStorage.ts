import { Paths } from "expo-file-system";

import type { DeviceStorage } from "../types/offline.types";

export const nativeDeviceStorage: DeviceStorage = {
  getFreeSpace: () => Paths.availableDiskSpace,
};
