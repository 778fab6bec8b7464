import { registerRootComponent } from "expo";
import { StyleSheet, View } from "react-native";

import { AppRoot } from "@/src/AppRoot";
import { startApp } from "@/src/startApp";

import { createDevEnvironment } from "./createDevEnvironment";
import { getDevOptions } from "./devOptions";
import { exposeDevApi } from "./exposeDevApi";
import { DevPanel } from "./panel/DevPanel";

const options = getDevOptions();
const environment = createDevEnvironment(options);

function DevRoot() {
  return (
    <View style={StyleSheet.absoluteFill}>
      <AppRoot services={environment.services} />
      {options.isPanelVisible && <DevPanel environment={environment} />}
    </View>
  );
}

startApp(environment.services);
exposeDevApi(environment);
registerRootComponent(DevRoot);
