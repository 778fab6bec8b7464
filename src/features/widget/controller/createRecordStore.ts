import type { HomeWidget } from "@/src/services/types/homeWidget.types";
import { createSerialQueue } from "@/src/utils/serialQueue";
import { createStore, type ReadableStore } from "@/src/utils/store";

import {
  EMPTY_RECORD,
  getImageUris,
  getTimeline,
  parseRecord,
  type WidgetRecord,
} from "./widgetRecord";

export interface RecordStore extends ReadableStore<WidgetRecord> {
  /**
   * Stores the result of `getNextRecord`, publishes it to the widget, and deletes the images that
   * it does not name. Calls run in order, after the stored record has loaded.
   */
  updateRecord: (
    getNextRecord: (record: WidgetRecord) => WidgetRecord | Promise<WidgetRecord>,
  ) => Promise<void>;
  /** Publishes the record again, for a widget that was added or resized. */
  publishRecord: () => Promise<void>;
}

export function createRecordStore({ host, storage }: HomeWidget): RecordStore {
  const store = createStore(EMPTY_RECORD);
  const enqueueTask = createSerialQueue();
  let isPublished = false;

  // The record is a cache, so an unreadable one counts as empty.
  enqueueTask(async () => {
    const json = await storage.readRecord();
    if (json !== null) store.setState(parseRecord(json));
  }).catch(() => undefined);

  async function publishRecord(): Promise<void> {
    isPublished = false;
    await storage.deleteImagesExcept(getImageUris(store.getState()));
    await host.publishTimeline(getTimeline(store.getState()));
    isPublished = true;
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    publishRecord: () => enqueueTask(publishRecord),
    updateRecord: (getNextRecord) =>
      enqueueTask(async () => {
        const record = await getNextRecord(store.getState());
        if (record === store.getState() && isPublished) return;
        await storage.writeRecord(JSON.stringify(record));
        store.setState(record);
        await publishRecord();
      }),
  };
}
