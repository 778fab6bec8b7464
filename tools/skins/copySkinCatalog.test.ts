import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { computeDigest } from "@/src/api/formats/fileDigest";
import {
  decodeSkinCatalog,
  getCatalogDirectoryPath,
  SKIN_CATALOG_PATH,
} from "@/src/features/skins/catalog/skinCatalogSchema";
import { setUpTemporaryDirectories } from "@/test/support/temporaryDirectory";

import { copySkinCatalog } from "./copySkinCatalog";

const directory = setUpTemporaryDirectories()();
let skins;

beforeAll(async () => {
  await copySkinCatalog(directory);
  skins = decodeSkinCatalog(readFileSync(path.join(directory, SKIN_CATALOG_PATH), "utf8"));
});

test("the app can decode the catalog", () => {
  expect(skins.map((skin) => skin.id)).toContain("patchwork");
});

test("the catalog lists every file of a skin with its size and checksum", () => {
  const skinDirectory = path.join(directory, getCatalogDirectoryPath(skins[0]));
  const expectedFiles = readdirSync(skinDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(skinDirectory, path.join(entry.parentPath, entry.name)))
    .sort()
    .map((filePath) => {
      const bytes = readFileSync(path.join(skinDirectory, filePath));
      return { path: filePath, bytes: bytes.length, crc32: computeDigest(bytes).checksum };
    });

  expect(skins[0].files).toEqual(expectedFiles);
});
