import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { OVERLAY_IDS } from "@/src/features/skins/types/overlay.types";
import { BUNDLED_SKINS } from "@/src/features/skins/utils/bundledSkins";
import { createStore } from "@/src/utils/store";
import { mapLibreNativeModules } from "@/test/support/mapLibreNativeModules";

import { NativeMapView } from "./NativeMapView";

// The test renderer has no native views, so it assigns no view tags.
jest.mock("react-native/Libraries/ReactNative/RendererProxy", () => ({
  ...jest.requireActual("react-native/Libraries/ReactNative/RendererProxy"),
  findNodeHandle: () => 1,
}));

const { MLRNCameraModule, MLRNMapViewModule } = mapLibreNativeModules;
const EMPTY_COLLECTION = { type: "FeatureCollection", features: [] };
const POINT = { type: "Point", coordinates: [7.42, 43.73] };
const VIEW_STATE = { center: [7, 43], zoom: 15, bearing: 0, pitch: 0, bounds: [6, 42, 8, 44] };
const MOVE = {
  center: { lat: 43, lon: 7 },
  zoom: 16,
  bearing: 0,
  pitch: 0,
  padding: { top: 10, right: 0, bottom: 300, left: 0 },
  durationMs: 500,
  easing: "linear",
};

function createStyle(overlayLayers) {
  const source = { type: "geojson", data: EMPTY_COLLECTION };
  return {
    version: 8,
    sources: Object.fromEntries(OVERLAY_IDS.map((overlayId) => [overlayId, source])),
    layers: [{ id: "land", type: "background" }, ...overlayLayers],
  };
}

const ROUTE_LAYER = { id: "route-line", type: "line", source: "route", paint: { "line-width": 4 } };
const PUCK_LAYER = { id: "puck-dot", type: "circle", source: "puck" };

const findNativeViews = (type) => screen.UNSAFE_root.findAll((node) => node.type === type);
const getNativeMap = () => screen.getByTestId("native-map");
const getNativeView = (type, id) => findNativeViews(type).find(({ props }) => props.id === id);
const fireMapEvent = (name, nativeEvent) => fireEvent(getNativeMap(), name, { nativeEvent });

async function renderMap(mapStyle = createStyle([ROUTE_LAYER, PUCK_LAYER])) {
  const props = {
    mapStyle,
    overlays: Object.fromEntries(OVERLAY_IDS.map((id) => [id, createStore(EMPTY_COLLECTION)])),
    initialCamera: { center: { lat: 43, lon: 7 }, zoom: 15, bearing: 0, pitch: 0 },
    minZoom: 0,
    maxZoom: 19,
    isRotationEnabled: true,
    onReady: jest.fn(),
    onGestureStart: jest.fn(),
    onCameraMove: jest.fn(),
    onCameraIdle: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
  };
  render(<NativeMapView {...props} />);
  fireEvent(screen.getByTestId("native-map-view"), "layout");
  await act(async () => fireMapEvent("didFinishLoadingStyle"));

  return {
    props,
    handle: props.onReady.mock.lastCall[0],
    setStyle: (nextStyle) => screen.rerender(<NativeMapView {...props} mapStyle={nextStyle} />),
  };
}

/** Adds the sources in reverse, one of the orders that Android's hash map can produce. */
function getNativeLayerOrder() {
  const layerIds = JSON.parse(getNativeMap().props.mapStyle).layers.map(({ id }) => id);
  for (const source of findNativeViews("MLRNGeoJSONSource").reverse()) {
    for (const { props } of source.findAll((node) => node.type === "MLRNLayer")) {
      layerIds.splice(layerIds.indexOf(props.beforeId), 0, props.id);
    }
  }
  return layerIds.filter((layerId) => !layerId.endsWith("-anchor"));
}

beforeEach(() => {
  jest.clearAllMocks();
  MLRNMapViewModule.getViewState.mockResolvedValue(VIEW_STATE);
});

describe("styles", () => {
  it("draws the layers of every skin in the style's order after a switch", async () => {
    const { setStyle } = await renderMap();

    for (const skin of BUNDLED_SKINS) {
      const style = skin.looks[0].loadStyle();
      setStyle(style);
      expect(getNativeLayerOrder()).toEqual(style.layers.map(({ id }) => id));
    }
  });

  it("keeps the anchor of an overlay that has no layers", async () => {
    await renderMap(createStyle([PUCK_LAYER]));
    const { layers } = JSON.parse(getNativeMap().props.mapStyle);
    expect(layers.map(({ id }) => id)).toContain("route-anchor");
  });

  it("leaves overlay sources out of the style, whose empty data would win", async () => {
    await renderMap();
    expect(JSON.parse(getNativeMap().props.mapStyle).sources).toEqual({});
  });

  it.each([
    ["its type changes", { id: "route-line", type: "symbol", source: "route" }],
    ["a property is removed", { ...ROUTE_LAYER, paint: {} }],
  ])("recreates a native layer when %s", async (_name, nextLayer) => {
    const { setStyle } = await renderMap();
    const previousInstance = getNativeView("MLRNLayer", "route-line").parent.instance;

    setStyle(createStyle([nextLayer, PUCK_LAYER]));

    expect(getNativeView("MLRNLayer", "route-line").parent.instance === previousInstance).toBe(
      false,
    );
  });

  it("passes a numeric icon-padding as the array that Android requires", async () => {
    const layer = {
      id: "chevrons",
      type: "symbol",
      source: "route",
      layout: { "icon-padding": 2 },
    };

    await renderMap(createStyle([layer]));

    expect(getNativeView("MLRNLayer", "chevrons").props.reactStyle.iconPadding.stylevalue).toEqual({
      type: "array",
      value: Array(4).fill({ type: "number", value: 2 }),
    });
  });
});

describe("a style switch", () => {
  async function switchStyle({ setStyle }) {
    setStyle(BUNDLED_SKINS[0].looks[0].loadStyle());
    await act(async () => fireMapEvent("didFinishLoadingStyle"));
  }

  it("keeps overlay data", async () => {
    const map = await renderMap();
    act(() => map.props.overlays.route.setState(POINT));

    await switchStyle(map);

    expect(JSON.parse(getNativeView("MLRNGeoJSONSource", "route").props.data)).toEqual(POINT);
  });

  it("does not move the camera", async () => {
    await switchStyle(await renderMap());

    expect(MLRNCameraModule.setStop).not.toHaveBeenCalled();
  });

  it("does not call onReady again", async () => {
    const map = await renderMap();

    await switchStyle(map);

    expect(map.props.onReady).toHaveBeenCalledTimes(1);
  });
});

describe("an overlay update", () => {
  it("serializes that overlay and nothing else", async () => {
    const { props } = await renderMap();
    const stringifySpy = jest.spyOn(JSON, "stringify");

    act(() => props.overlays.puck.setState(POINT));

    const serializedValues = stringifySpy.mock.calls.map(([value]) => value);
    stringifySpy.mockRestore();
    expect(serializedValues).toEqual([POINT]);
  });

  it("does not convert the overlay's layers again", async () => {
    const { props } = await renderMap();
    const { reactStyle } = getNativeView("MLRNLayer", "route-line").props;

    act(() => props.overlays.route.setState(POINT));

    expect(getNativeView("MLRNLayer", "route-line").props.reactStyle).toBe(reactStyle);
  });
});

describe("moveCamera", () => {
  const getLastStop = () => MLRNCameraModule.setStop.mock.lastCall[1];

  it("sends the center in GeoJSON order, with the padding and the easing", async () => {
    const { handle } = await renderMap();
    handle.moveCamera(MOVE);
    expect(getLastStop()).toEqual({
      center: [7, 43],
      zoom: 16,
      bearing: 0,
      pitch: 0,
      padding: MOVE.padding,
      duration: 500,
      easing: "linear",
    });
  });

  it("sends a negative bearing as a positive one", async () => {
    const { handle } = await renderMap();
    handle.moveCamera({ ...MOVE, bearing: -90 });
    expect(getLastStop().bearing).toBe(270);
  });

  it("adds the zoom level that a tilt to 60 degrees loses on iOS", async () => {
    const { handle } = await renderMap();
    handle.moveCamera({ ...MOVE, pitch: 60 });
    expect(getLastStop().zoom).toBeCloseTo(Platform.OS === "ios" ? 17 : 16);
  });
});

describe("events", () => {
  it("reports the initial viewport once the style has loaded", async () => {
    const { props } = await renderMap();
    expect(props.onCameraIdle.mock.calls).toMatchObject([[{ center: { lat: 43, lon: 7 } }]]);
  });

  it("wraps a viewport that crosses the antimeridian", async () => {
    const { props } = await renderMap();
    fireMapEvent("regionDidChange", { ...VIEW_STATE, bounds: [179, 0, 183, 1] });
    expect(props.onCameraIdle.mock.lastCall[0].bounds).toEqual([179, 0, -177, 1]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])("reports, for userInteraction %s, %d gestures", async (userInteraction, expectedCount) => {
    const { props } = await renderMap();
    fireMapEvent("regionWillChange", { ...VIEW_STATE, userInteraction });
    expect(props.onGestureStart).toHaveBeenCalledTimes(expectedCount);
  });

  it("reports the position of a long press", async () => {
    const { props } = await renderMap();
    fireMapEvent("longPress", { lngLat: [7, 43], point: [10, 20] });
    expect(props.onLongPress).toHaveBeenCalledWith({
      position: { lat: 43, lon: 7 },
      point: { x: 10, y: 20 },
    });
  });
});

describe("queryFeatures", () => {
  const corners = [
    { x: 1, y: 2 },
    { x: 3, y: 4 },
  ];

  it("queries the given layers inside the rectangle", async () => {
    const { handle } = await renderMap();
    await handle.queryFeatures(corners, ["route-line"]);
    const [, rectangle, layerIds] = MLRNMapViewModule.queryRenderedFeaturesWithBounds.mock.lastCall;
    expect([rectangle.flat(), layerIds]).toEqual([[1, 2, 3, 4], ["route-line"]]);
  });

  it("returns no features for an empty layer list", async () => {
    const { handle } = await renderMap();
    expect(await handle.queryFeatures(corners, [])).toEqual([]);
  });
});
