import path from "node:path";

import fc from "fast-check";

import { createCatalogSkin } from "@/test/support/createCatalogSkin";

import { decodeSkinCatalog, encodeSkinCatalog } from "./skinCatalogSchema";

const { skin } = createCatalogSkin();

const decodeSkins = (skins) => decodeSkinCatalog(JSON.stringify({ formatVersion: 1, skins }));
const addFile = (file) => ({ ...skin, files: [...skin.files, { bytes: 1, crc32: 0, ...file }] });

describe("decodeSkinCatalog", () => {
  it("returns what encodeSkinCatalog wrote", () => {
    expect(decodeSkinCatalog(encodeSkinCatalog([skin]))).toEqual([skin]);
  });

  it("throws for another format version", () => {
    expect(() => decodeSkinCatalog('{"formatVersion":2,"skins":[]}')).toThrow();
  });

  it.each([
    ["an id with a separator", { ...skin, id: "../lava" }],
    ["no looks", { ...skin, looks: [] }],
    ["a paid default look", { ...skin, looks: [skin.looks[1]] }],
    ["a style that is not listed", { ...skin, files: skin.files.slice(1) }],
    ["paths that differ only in case", addFile({ path: "Style.json" })],
    ["more than 50 MB", addFile({ path: "large.bin", bytes: 50_000_001 })],
  ])("drops only the entry with %s", (_name, invalidSkin) => {
    expect(decodeSkins([invalidSkin, skin])).toEqual([skin]);
  });

  it.each(["../a", "a/../../b", "/etc/a", "a\\..\\b", "%2e%2e/a", "file:///a", "a?b", "a\n", ""])(
    "drops an entry with the path %j",
    (filePath) => {
      expect(decodeSkins([addFile({ path: filePath })])).toEqual([]);
    },
  );

  it("accepts only paths that resolve inside the skin's directory", () => {
    const unit = fc.constantFrom("a", ".", "..", "/", "\\", " ", "%2e", "@");
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 8 }), (filePath) => {
        const isAccepted = decodeSkins([addFile({ path: filePath })]).length === 1;
        const resolvedPath = path.posix.resolve("/skin", decodeURIComponent(filePath));
        expect(!isAccepted || resolvedPath.startsWith("/skin/")).toBe(true);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
