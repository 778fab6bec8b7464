import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { nativeFileExchange } from "./fileExchange";

const mockFiles = new Map();

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  FileMode: { ReadOnly: "r" },
  Paths: { cache: "file:///cache" },
  Directory: function (...parts) {
    const uris = [...mockFiles.keys()].filter((uri) => uri.startsWith(parts.join("/")));
    return { exists: uris.length > 0, delete: () => uris.forEach((uri) => mockFiles.delete(uri)) };
  },
  File: function (...parts) {
    const uri = parts.join("/");
    const handle = {
      offset: 0,
      readBytes: (length) => mockFiles.get(uri).slice(handle.offset, handle.offset + length),
      close: jest.fn(),
    };
    return {
      uri,
      size: mockFiles.get(uri)?.length,
      create: jest.fn(),
      write: (bytes) => mockFiles.set(uri, bytes),
      open: () => handle,
    };
  },
}));

const PICKED_URI = "file:///cache/DocumentPicker/1.gpx";
const SHARED_URI = "file:///cache/shared/day.gpx";
const FILE = { name: "day.gpx", mimeType: "application/gpx+xml", bytes: Uint8Array.of(1, 2) };

beforeEach(() => {
  mockFiles.clear();
  jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
});

test("a picked file is read by offset", async () => {
  mockFiles.set(PICKED_URI, Uint8Array.of(1, 2, 3, 4));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_URI }] });

  const file = await nativeFileExchange.pickFile();

  expect([file.byteCount, await file.readBytes(1, 2)]).toEqual([4, Uint8Array.of(2, 3)]);
});

test("a cancelled picker resolves with null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFileExchange.pickFile()).toBeNull();
});

test("the share sheet receives the written file", async () => {
  await nativeFileExchange.shareFile(FILE);

  const sharedUri =
    Platform.OS === "ios" ? Share.share.mock.lastCall[0].url : shareAsync.mock.lastCall[0];
  expect([sharedUri, mockFiles.get(sharedUri)]).toEqual([SHARED_URI, FILE.bytes]);
});

test("only iOS reports a dismissed share sheet", async () => {
  Share.share.mockResolvedValue({ action: Share.dismissedAction });

  expect(await nativeFileExchange.shareFile(FILE)).toBe(Platform.OS !== "ios");
});

test("deleteTemporaryFiles deletes picked and shared copies", async () => {
  mockFiles.set(PICKED_URI, Uint8Array.of(1));
  await nativeFileExchange.shareFile(FILE);

  nativeFileExchange.deleteTemporaryFiles();

  expect(mockFiles.size).toBe(0);
});
