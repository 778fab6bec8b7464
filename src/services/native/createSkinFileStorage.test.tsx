import { Paths } from "expo-file-system";

import { createSkinFileStorage } from "./createSkinFileStorage";

const FILE_URL = "https://map-data.example/font.ttf";
const FILE_PATH = "lava.1/fonts/Test Font.ttf";

const storage = createSkinFileStorage();

function downloadFile(onProgress = () => undefined) {
  const { signal } = new AbortController();
  return storage.downloadFile(FILE_URL, FILE_PATH, { signal, onProgress });
}

afterEach(() => storage.deleteDirectory("lava.1"));

// The library's own mock stores "mock:<url>" as the body of a download.
describe("createSkinFileStorage", () => {
  it("reads back a file that was downloaded into new directories", async () => {
    await downloadFile();
    expect(new TextDecoder().decode(await storage.readBytes(FILE_PATH))).toBe(`mock:${FILE_URL}`);
  });

  it("reports the bytes written", async () => {
    const onProgress = jest.fn();
    await downloadFile(onProgress);
    expect(onProgress).toHaveBeenLastCalledWith(`mock:${FILE_URL}`.length);
  });

  it("lists a directory until it is deleted", async () => {
    await downloadFile();
    expect(await storage.listDirectories()).toEqual(["lava.1"]);
    await storage.deleteDirectory("lava.1");
    expect(await storage.listDirectories()).toEqual([]);
  });

  it("returns a directory's URL without a trailing slash", async () => {
    expect(await storage.getUrl("lava.1")).toBe(`${Paths.document.uri}skins/lava.1`);
  });
});
