import type { KeyValueStorage } from "@/src/services/types/device.types";
import type { HomeWidget, WidgetStorage } from "@/src/services/types/homeWidget.types";

const RECORD_KEY = "dev.widgetRecord";
const IS_ADDED_KEY = "dev.isWidgetAdded";

/** Each image stays a data URI inside the record, so there is no file to write or delete. */
function createInlineStorage(keyValueStorage: KeyValueStorage): WidgetStorage {
  return {
    readRecord: () => keyValueStorage.getItem(RECORD_KEY),
    writeRecord: (json) => keyValueStorage.setItem(RECORD_KEY, json),
    writeImage: async (_name, dataUri) => dataUri,
    deleteImagesExcept: async () => undefined,
  };
}

/** A launcher without a widget, until `requestAddWidget`. The dev panel draws the stored record. */
export function createSimulatedHomeWidget(
  keyValueStorage: KeyValueStorage,
  renderSnapshot: HomeWidget["renderSnapshot"],
): HomeWidget {
  let updateListener: (() => Promise<void>) | undefined;

  return {
    renderSnapshot,
    storage: createInlineStorage(keyValueStorage),
    host: {
      platform: "android",
      canRenderInBackground: false,
      isWidgetAdded: async () => (await keyValueStorage.getItem(IS_ADDED_KEY)) !== null,
      async requestAddWidget() {
        await keyValueStorage.setItem(IS_ADDED_KEY, "true");
        await updateListener?.();
        return true;
      },
      publishTimeline: async () => undefined,
      setUpdateListener(listener) {
        updateListener = listener;
      },
    },
  };
}
