import { once } from "node:events";
import { createServer } from "node:http";

import { createDefaultSettings, createSettingsStore } from "@/src/services/createSettingsStore";
import { createStore } from "@/src/utils/store";
import { createCatalogSkin } from "@/test/support/createCatalogSkin";
import { createMemorySkinFileStorage } from "@/test/support/createMemorySkinFileStorage";
import { createMemoryStorage } from "@/test/support/createMemoryStorage";

import { createSkinLibrary } from "./createSkinLibrary";
import { getLookStyle } from "./getLookStyle";

const SPRITE_URL_PATH = "/skins/lava/1/sprite@2x.png";

function createBundledSkin(id) {
  const looks = [
    { id: `${id}-day`, skinId: id, isFree: true },
    { id: `${id}-night`, skinId: id, isFree: false },
  ];
  return { id, name: id, styleVersion: 1, looks };
}

const COAST = createBundledSkin("coast");
const SKETCH = createBundledSkin("sketch");

/** The body of each URL path, or a function that writes the response. */
const responses = new Map();
const requestedPaths = [];
const server = createServer((request, response) => {
  const urlPath = decodeURI(request.url);
  const body = responses.get(urlPath);
  requestedPaths.push(urlPath);
  if (typeof body === "function") body(response);
  else response.writeHead(body === undefined ? 404 : 200).end(body);
});

function publishSkin(options) {
  const { skin, contents } = createCatalogSkin(options);
  responses.set("/skins/catalog.json", JSON.stringify({ formatVersion: 1, skins: [skin] }));
  for (const [path, text] of Object.entries(contents)) {
    responses.set(`/skins/${skin.id}/${skin.styleVersion}/${path}`, text);
  }
}

function setUpDevice() {
  const files = new Map();
  const keyValueStorage = createMemoryStorage();
  const entitlement = createStore({ pro: false });
  const isOnline = createStore(true);

  async function launchApp() {
    const settings = createSettingsStore(keyValueStorage, createDefaultSettings("metric"));
    const library = createSkinLibrary({
      bundledSkins: [COAST, SKETCH],
      deviceStatus: { isOnline },
      entitlements: { entitlement, waitUntilLoaded: async () => undefined },
      keyValueStorage,
      mapDataUrl: `http://127.0.0.1:${server.address().port}`,
      settings,
      skinFiles: createMemorySkinFileStorage(files),
    });
    await settings.waitUntilLoaded();
    await library.refreshCatalog();
    return {
      ...library,
      getLook: () => library.activeLook.getState().look,
      getEntry: (skinId) => library.entries.getState().find(({ id }) => id === skinId),
    };
  }

  return { files, keyValueStorage, entitlement, isOnline, launchApp };
}

beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));
afterAll(() => {
  server.close();
  server.closeAllConnections();
});
beforeEach(() => {
  responses.clear();
  requestedPaths.length = 0;
  publishSkin();
});

describe("activeLook", () => {
  it("is the same skin's default while the chosen look is locked", async () => {
    const app = await setUpDevice().launchApp();
    await app.selectLook(SKETCH.looks[1]);
    expect(app.getLook().id).toBe("sketch-day");
  });

  it("becomes the chosen look after a purchase", async () => {
    const { entitlement, launchApp } = setUpDevice();
    const app = await launchApp();
    await app.selectLook(SKETCH.looks[1]);

    entitlement.setState({ pro: true });

    expect(app.getLook().id).toBe("sketch-night");
  });

  it("falls back to the same skin's default on expiry", async () => {
    const { entitlement, launchApp } = setUpDevice();
    entitlement.setState({ pro: true });
    const app = await launchApp();
    await app.selectLook(SKETCH.looks[1]);

    entitlement.setState({ pro: false });

    expect(app.getLook().id).toBe("sketch-day");
  });

  it("is kept when its skin is selected again", async () => {
    const { entitlement, launchApp } = setUpDevice();
    entitlement.setState({ pro: true });
    const app = await launchApp();
    await app.selectLook(SKETCH.looks[1]);

    await app.selectSkin("sketch");

    expect(app.getLook().id).toBe("sketch-night");
  });
});

describe("refreshCatalog", () => {
  it("lists catalog skins after the bundled ones", async () => {
    const app = await setUpDevice().launchApp();
    expect(app.entries.getState().map(({ id, assetState }) => [id, assetState])).toEqual([
      ["coast", "bundled"],
      ["sketch", "bundled"],
      ["lava", "notDownloaded"],
    ]);
  });

  it.each([undefined, "<html></html>"])("lists the bundled skins for the body %s", async (body) => {
    responses.set("/skins/catalog.json", body);
    expect((await setUpDevice().launchApp()).entries.getState()).toHaveLength(2);
  });

  it("ignores a catalog entry with the id of a bundled skin", async () => {
    publishSkin({ id: "coast", styleVersion: 9 });
    const app = await setUpDevice().launchApp();
    expect([app.getEntry("coast").assetState, requestedPaths.length]).toEqual(["bundled", 1]);
  });

  it("makes no request offline", async () => {
    const { isOnline, launchApp } = setUpDevice();
    isOnline.setState(false);
    await launchApp();
    expect(requestedPaths).toEqual([]);
  });
});

describe("selectSkin with a catalog skin", () => {
  it("downloads it and draws it from local files", async () => {
    const app = await setUpDevice().launchApp();

    expect(await app.selectSkin("lava")).toBe("ready");

    const style = getLookStyle({ skinAssetsUrl: "asset://skins" }, app.getLook());
    expect(style.sprite).toBe("file:///skins/lava.1/sprite");
  });

  it("reports rising progress, then the ready state", async () => {
    const app = await setUpDevice().launchApp();
    const entries = [];
    app.entries.subscribe(() => entries.push(app.getEntry("lava")));

    await app.selectSkin("lava");

    const progressValues = entries.slice(0, -1).map(({ progress }) => progress);
    expect(progressValues).toEqual([...progressValues].sort());
    expect(progressValues.at(-1)).toBeGreaterThan(0.9);
    expect([entries[0].assetState, entries.at(-1).assetState]).toEqual(["downloading", "ready"]);
  });

  it("keeps it active after an offline restart", async () => {
    const { isOnline, launchApp } = setUpDevice();
    await (await launchApp()).selectSkin("lava");
    isOnline.setState(false);
    expect((await launchApp()).getLook().id).toBe("lava-day");
  });

  it("downloads each file once for a double tap", async () => {
    const app = await setUpDevice().launchApp();
    await Promise.all([app.selectSkin("lava"), app.selectSkin("lava")]);
    expect(requestedPaths.filter((path) => path === SPRITE_URL_PATH)).toHaveLength(1);
  });

  it("does not override a skin that was chosen during the download", async () => {
    const app = await setUpDevice().launchApp();
    await Promise.all([app.selectSkin("lava"), app.selectSkin("sketch")]);
    expect([app.getLook().id, app.getEntry("lava").assetState]).toEqual(["sketch-day", "ready"]);
  });

  it.each([
    ["is missing", undefined, "unreachable"],
    ["answers 500", (response) => response.writeHead(500).end(), "unreachable"],
    ["drops the connection", (response) => response.destroy(), "unreachable"],
    ["is truncated", "spr", "corrupt"],
    ["has one wrong byte", "sprita", "corrupt"],
    ["is an HTML page", "<html>Sign in to this network</html>", "corrupt"],
  ])("applies and keeps nothing when a file %s", async (_name, body, expectedOutcome) => {
    const { files, launchApp } = setUpDevice();
    const app = await launchApp();
    responses.set(SPRITE_URL_PATH, body);

    expect(await app.selectSkin("lava")).toBe(expectedOutcome);
    expect([app.getLook().id, app.getEntry("lava").assetState, files.size]).toEqual([
      "coast-day",
      "failed",
      0,
    ]);
  });

  it.each([
    ["contacts another origin", { sprite: "https://tracker.example/sprite" }],
    ["lacks the overlay sources", { sources: {} }],
  ])("refuses a style that %s", async (_name, styleOverrides) => {
    publishSkin({ styleOverrides });
    expect(await (await setUpDevice().launchApp()).selectSkin("lava")).toBe("corrupt");
  });

  it("does not apply it when the commit cannot be stored", async () => {
    const { keyValueStorage, launchApp } = setUpDevice();
    const app = await launchApp();
    jest.spyOn(keyValueStorage, "setItem").mockRejectedValue(new Error("Disk full"));
    await app.selectSkin("lava");
    expect(app.getEntry("lava").assetState).toBe("failed");
  });

  it("retries with the version that replaced the failed one", async () => {
    const app = await setUpDevice().launchApp();
    responses.clear();
    await app.selectSkin("lava");
    publishSkin({ styleVersion: 2 });

    await app.selectSkin("lava");

    expect(app.getLook().loadStyle().name).toBe("lava v2");
  });
});

describe("a downloaded skin", () => {
  async function setUpDownloadedSkin() {
    const device = setUpDevice();
    const app = await device.launchApp();
    await app.selectSkin("lava");
    return { ...device, app };
  }

  it("is updated when the catalog has a higher styleVersion", async () => {
    const { app } = await setUpDownloadedSkin();
    publishSkin({ styleVersion: 2 });
    await app.refreshCatalog();
    expect(app.getLook().loadStyle().name).toBe("lava v2");
  });

  it("stays ready in its previous version after a corrupt update", async () => {
    const { app } = await setUpDownloadedSkin();
    publishSkin({ styleVersion: 2 });
    responses.set("/skins/lava/2/thumbnail.jpg", "damaged");

    await app.refreshCatalog();

    expect([app.getEntry("lava").assetState, app.getLook().loadStyle().name]).toEqual([
      "ready",
      "lava v1",
    ]);
  });

  it("loses its old versions and interrupted downloads at the next launch", async () => {
    const { app, files, launchApp } = await setUpDownloadedSkin();
    publishSkin({ styleVersion: 2 });
    await app.refreshCatalog();
    files.set("frost.1/style.json", new Uint8Array(3));

    await launchApp();

    expect([...files.keys()].filter((path) => !path.startsWith("lava.2/"))).toEqual([]);
  });

  it("is offered again, with the first skin active, when its files are gone", async () => {
    const { files, launchApp } = await setUpDownloadedSkin();
    files.clear();
    const app = await launchApp();
    expect([app.getLook().id, app.getEntry("lava").assetState]).toEqual([
      "coast-day",
      "notDownloaded",
    ]);
  });
});
