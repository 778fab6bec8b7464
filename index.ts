import { registerRootComponent } from "expo";
import { createElement } from "react";

import { parseMapDataUrl } from "@/src/api/parseMapDataUrl";
import { AppRoot } from "@/src/AppRoot";
import { createServices } from "@/src/services/createServices";
import { createNativeAdapters } from "@/src/services/native/createNativeAdapters";
import { withRuntimeReload } from "@/src/services/native/withRuntimeReload";
import { startApp } from "@/src/startApp";

const mapDataUrl = parseMapDataUrl(process.env.EXPO_PUBLIC_MAP_DATA_URL);
const services = createServices(createNativeAdapters(mapDataUrl));

startApp(services);
registerRootComponent(withRuntimeReload(() => createElement(AppRoot, { services })));
