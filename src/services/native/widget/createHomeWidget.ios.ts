import { Asset } from "expo-asset";
import { Directory, File } from "expo-file-system";
import { createWidget, widgetsDirectory } from "expo-widgets";

import widgetConfig from "@/src/constant/widget.json";

import { createWidgetStorage } from "./createWidgetStorage";
import { IosMapWidget } from "./IosMapWidget";
import { renderMapSnapshot } from "./renderMapSnapshot";
import type { HomeWidget, WidgetContent } from "../../types/homeWidget.types";

const ICON_FILE_NAME = "icon.png";

/** The extension cannot read the app's bundle, so the icon is copied to the app group. */
async function shareIcon(): Promise<string> {
  const file = new File(widgetsDirectory, ICON_FILE_NAME);
  if (!file.exists) {
    const [{ localUri, uri }] = await Asset.loadAsync(require("@/assets/icons/widget-icon.png"));
    await new File(localUri ?? uri).copy(file);
  }
  return file.uri;
}

export function createHomeWidget(): HomeWidget {
  const widget = createWidget(widgetConfig.iosName, IosMapWidget);

  return {
    storage: createWidgetStorage(() => new Directory(widgetsDirectory)),
    renderSnapshot: renderMapSnapshot,
    host: {
      platform: "ios",
      // MapLibre pauses its file sources in the background.
      canRenderInBackground: false,
      isWidgetAdded: async () => true,
      // WidgetKit reads the published timeline and never calls the app.
      setUpdateListener: () => undefined,
      async publishTimeline({ current, next }) {
        const iconUri = await shareIcon();
        const createEntry = (content: WidgetContent, date: Date) => ({
          date,
          props: { content, iconUri, mapUrl: widgetConfig.mapUrl },
        });
        widget.updateTimeline([
          createEntry(current, new Date()),
          ...(next ? [createEntry(next.content, new Date(next.startsAt))] : []),
        ]);
      },
    },
  };
}
