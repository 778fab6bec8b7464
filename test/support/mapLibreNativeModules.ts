import { NativeModules } from "react-native";

/**
 * Registers the native modules of @maplibre/maplibre-react-native, so that its real JavaScript
 * runs in Jest. Import this module before the library.
 */
export const mapLibreNativeModules = {
  MLRNCameraModule: { setStop: jest.fn(async () => undefined) },
  MLRNMapViewModule: { getViewState: jest.fn(), queryRenderedFeaturesWithBounds: jest.fn() },
  MLRNLogModule: { onLog: () => ({ remove() {} }), setLogLevel() {} },
  MLRNGeoJSONSourceModule: {},
  MLRNImagesModule: {},
  MLRNLocationModule: {},
  MLRNNetworkModule: {},
  MLRNOfflineModule: {},
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: {},
  MLRNVectorSourceModule: {},
};

Object.assign(NativeModules, mapLibreNativeModules);
