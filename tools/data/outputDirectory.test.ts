import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { setUpTemporaryDirectories } from "@/test/support/temporaryDirectory";

import { writeOutputDirectory } from "./outputDirectory";

const MANIFEST = '{"format":"wanderglyph-map-data"}';
const OLD_BUILD = { "manifest.json": MANIFEST, "routing/old/a.bin": "old", "tiles/0.pbf": "old" };
const NEW_BUILD = { "manifest.json": MANIFEST, "routing/new/a.bin": "new" };

const createTemporaryDirectory = setUpTemporaryDirectories();

function writeFiles(directory, files) {
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(directory, name)), { recursive: true });
    writeFileSync(path.join(directory, name), content);
  }
  return directory;
}

function readFiles(directory) {
  return Object.fromEntries(
    readdirSync(directory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name))
      .map((filePath) => [path.relative(directory, filePath), readFileSync(filePath, "utf8")]),
  );
}

const writeNewBuild = async (stagingDirectory) => writeFiles(stagingDirectory, NEW_BUILD);

async function rejectAfterPartialWrite(stagingDirectory) {
  writeFiles(stagingDirectory, NEW_BUILD);
  throw new Error("build failed");
}

test("creates a missing directory", async () => {
  const directory = path.join(createTemporaryDirectory(), "a", "b");
  await writeOutputDirectory(directory, writeNewBuild);

  expect(readFiles(directory)).toEqual(NEW_BUILD);
});

test("replaces the previous build and keeps other files", async () => {
  const otherFiles = { "legal/privacy.html": "<p>", _headers: "/*" };
  const directory = writeFiles(createTemporaryDirectory(), { ...OLD_BUILD, ...otherFiles });
  await writeOutputDirectory(directory, writeNewBuild);

  expect(readFiles(directory)).toEqual({ ...NEW_BUILD, ...otherFiles });
});

test("removes the staging directory of a killed build", async () => {
  const directory = writeFiles(createTemporaryDirectory(), { ".staging-abc/tiles/0.pbf": "" });
  await writeOutputDirectory(directory, writeNewBuild);

  expect(readFiles(directory)).toEqual(NEW_BUILD);
});

test("a failure leaves no new directory", async () => {
  const directory = path.join(createTemporaryDirectory(), "output");

  await expect(writeOutputDirectory(directory, rejectAfterPartialWrite)).rejects.toThrow(
    "build failed",
  );
  expect(existsSync(directory)).toBe(false);
});

test("a failure leaves the previous build intact", async () => {
  const directory = writeFiles(createTemporaryDirectory(), OLD_BUILD);

  await expect(writeOutputDirectory(directory, rejectAfterPartialWrite)).rejects.toThrow(
    "build failed",
  );
  expect(readFiles(directory)).toEqual(OLD_BUILD);
});

test.each([
  ["other files", { "tiles/kitchen.jpg": "photo" }],
  ["another program's manifest", { "manifest.json": '{"name":"web app"}' }],
])("refuses a directory that holds %s", async (_name, files) => {
  const directory = writeFiles(createTemporaryDirectory(), files);

  await expect(writeOutputDirectory(directory, writeNewBuild)).rejects.toThrow("holds no map data");
  expect(readFiles(directory)).toEqual(files);
});

test("refuses a path that is a file", async () => {
  const directory = writeFiles(createTemporaryDirectory(), { output: "text" });

  await expect(writeOutputDirectory(path.join(directory, "output"), writeNewBuild)).rejects.toThrow(
    "is not a directory",
  );
});
