import { Directory, Paths } from "expo-file-system";
import { createElement } from "react";
import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
} from "react-native-android-widget";

import widgetConfig from "@/src/constant/widget.json";

import { AndroidMapWidget } from "./AndroidMapWidget";
import { createWidgetStorage } from "./createWidgetStorage";
import { renderMapSnapshot } from "./renderMapSnapshot";
import type { HomeWidget } from "../../types/homeWidget.types";

const DIRECTORY_NAME = "widget";
const WIDGET_NAMES = Object.values(widgetConfig.androidNames);

/** The Android widget. Metro resolves `createHomeWidget.ios.ts` on iOS. */
export function createHomeWidget(): HomeWidget {
  return {
    storage: createWidgetStorage(() => new Directory(Paths.document, DIRECTORY_NAME)),
    renderSnapshot: renderMapSnapshot,
    host: {
      platform: "android",
      canRenderInBackground: true,
      async isWidgetAdded() {
        const widgets = await Promise.all(WIDGET_NAMES.map((name) => getWidgetInfo(name)));
        return widgets.flat().length > 0;
      },
      requestAddWidget: () => requestPinWidget({ widgetName: widgetConfig.androidNames.medium }),
      setUpdateListener(listener) {
        registerWidgetTaskHandler(async ({ widgetAction }) => {
          if (widgetAction !== "WIDGET_DELETED") await listener();
        });
      },
      // Android has no timeline. The periodic update calls the listener, which publishes `next`.
      async publishTimeline({ current }) {
        for (const widgetName of WIDGET_NAMES) {
          await requestWidgetUpdate({
            widgetName,
            renderWidget: ({ width, height }) =>
              createElement(AndroidMapWidget, { content: current, width, height }),
          });
        }
      },
    },
  };
}
