import { StaticMapImageManager } from "@maplibre/maplibre-react-native";
import { Directory, File, Paths } from "expo-file-system";
import { createWidget, widgetsDirectory } from "expo-widgets";
import { Platform } from "react-native";
import { requestWidgetUpdate } from "react-native-android-widget";

import { createHomeWidget } from "./createHomeWidget";

jest.mock("@maplibre/maplibre-react-native", () => ({
  StaticMapImageManager: { createImage: jest.fn() },
}));
jest.mock("expo-asset", () => ({ Asset: { loadAsync: jest.fn() } }));
jest.mock("expo-widgets", () => ({
  widgetsDirectory: `${jest.requireActual("expo-file-system").Paths.document.uri}ExpoWidgets/`,
  createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })),
}));
jest.mock("react-native-android-widget", () => ({
  ...jest.requireActual("react-native-android-widget"),
  requestWidgetUpdate: jest.fn(),
}));

const MAP = {
  kind: "map",
  imageUris: { small: "file:///small.png", medium: "file:///medium.png" },
  areaName: "La Condamine",
  attribution: "© OpenStreetMap",
  accessibilityLabel: "Map of La Condamine",
  surfaceColor: "#FFFDF5",
  textColor: "#123456",
  borderColor: "#123456",
  borderWidth: 1,
};
const MESSAGE = {
  kind: "message",
  title: "Location is off",
  message: "Allow it.",
  surfaceColor: "#1A3A6B",
  textColor: "#FFFFFF",
  secondaryTextColor: "#C9D7EE",
};
const SNAPSHOT_REQUEST = {
  style: { version: 8, sources: {}, layers: [] },
  center: { lat: 43.7, lon: 7.4 },
  zoom: 15,
  pitch: 0,
  width: 170,
  height: 170,
};

const { host, storage, renderSnapshot } = createHomeWidget();

/** Evaluates the layout string as the extension does: with @expo/ui's exports as its only scope. */
async function renderIosWidget(content, size) {
  const [, layoutSource] = jest.mocked(createWidget).mock.calls[0];
  const { updateTimeline } = jest.mocked(createWidget).mock.results[0].value;
  await host.publishTimeline({ current: content });
  const [{ props }] = updateTimeline.mock.lastCall[0];

  const createNode = (type, nodeProps) => ({ type, props: nodeProps });
  const viewNames = ["HStack", "Image", "Spacer", "Text", "VStack", "ZStack"];
  const scope = {
    ...jest.requireActual("@expo/ui/swift-ui/modifiers"),
    ...Object.fromEntries(viewNames.map((name) => [name, name])),
    _jsx: createNode,
    _jsxs: createNode,
  };
  const layout = new Function(...Object.keys(scope), `return ${layoutSource}`)(
    ...Object.values(scope),
  );
  return layout(props, { widgetFamily: size === "small" ? "systemSmall" : "systemMedium" });
}

/** Expands the layout to the library's own components and their native props. */
async function renderAndroidWidget(content, size) {
  await host.publishTimeline({ current: content });
  const { renderWidget } = jest.mocked(requestWidgetUpdate).mock.lastCall[0];

  function expandElement({ type, props }) {
    if (!type.convertProps) return expandElement(type(props));
    const children = [props.children].flat().filter(Boolean).map(expandElement);
    return { props: type.convertProps(props), children };
  }
  return expandElement(renderWidget({ width: size === "small" ? 160 : 340, height: 190 }));
}

async function renderWidgetToJson(content, size) {
  const renderWidget = Platform.OS === "ios" ? renderIosWidget : renderAndroidWidget;
  return JSON.stringify(await renderWidget(content, size));
}

beforeAll(() => {
  new Directory(widgetsDirectory).create();
  const icon = new File(Paths.cache, "icon.png");
  icon.create();
  jest.requireMock("expo-asset").Asset.loadAsync.mockResolvedValue([{ localUri: icon.uri }]);
});

describe.each(["small", "medium"])("the %s widget", (size) => {
  it("shows its image, the area and the attribution", async () => {
    const json = await renderWidgetToJson(MAP, size);

    for (const text of [MAP.imageUris[size], `"${MAP.areaName}"`, MAP.attribution]) {
      expect(json).toContain(text);
    }
  });

  it("shows a message", async () => {
    const json = await renderWidgetToJson(MESSAGE, size);

    for (const text of [MESSAGE.title, MESSAGE.message]) expect(json).toContain(`"${text}"`);
  });

  it.each([MAP, MESSAGE])("opens Map from a $kind", async (content) => {
    expect(await renderWidgetToJson(content, size)).toContain('"wanderglyph:///"');
  });
});

describe("storage", () => {
  it("reads back the record", async () => {
    await storage.writeRecord("{}");

    expect(await storage.readRecord()).toBe("{}");
  });

  it("decodes an image", async () => {
    const uri = await storage.writeImage("map", `data:image/png;base64,${btoa("PNG")}`);

    expect(await new File(uri).text()).toBe("PNG");
  });

  it("deletes only the images that are not kept", async () => {
    const uris = [await storage.writeImage("old", ","), await storage.writeImage("new", ",")];

    await storage.deleteImagesExcept([uris[1]]);

    expect(uris.map((uri) => new File(uri).exists)).toEqual([false, true]);
  });
});

it("an aborted snapshot rejects and leaves no style file", async () => {
  const createImage = jest.mocked(StaticMapImageManager.createImage);
  createImage.mockReturnValue(new Promise(() => undefined));
  const abortController = new AbortController();
  const snapshot = renderSnapshot(SNAPSHOT_REQUEST, abortController.signal);
  const styleFile = new File(createImage.mock.lastCall[0].mapStyle);
  expect(styleFile.exists).toBe(true);

  abortController.abort();

  await expect(snapshot).rejects.toThrow("aborted");
  expect(styleFile.exists).toBe(false);
});
