import { existsSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

import { setUpTemporaryDirectories } from "@/test/support/temporaryDirectory";

import { CachedOutput } from "./CachedOutput";

const createDirectory = setUpTemporaryDirectories();

/** Runs a build of one step, and resolves with whether the step ran. */
async function runBuild(directory, input, fileName = "output.txt") {
  const createFiles = jest.fn(async () => ({ [fileName]: input }));
  const output = new CachedOutput(directory);
  await output.writeCachedFiles(".", [input], createFiles);
  output.finishBuild();
  return createFiles.mock.calls.length > 0;
}

test("skips a step whose inputs are unchanged", async () => {
  const directory = createDirectory();
  await runBuild(directory, "first");

  expect(await runBuild(directory, "first")).toBe(false);
  expect(existsSync(path.join(directory, "output.txt"))).toBe(true);
});

test("repeats a step whose output was deleted", async () => {
  const directory = createDirectory();
  await runBuild(directory, "first");
  rmSync(path.join(directory, "output.txt"));

  expect(await runBuild(directory, "first")).toBe(true);
});

test("repeats a step whose output an interrupted build overwrote", async () => {
  const directory = createDirectory();
  await runBuild(directory, "first");
  new CachedOutput(directory).writeFiles(".", { "output.txt": "second" });

  await runBuild(directory, "first");

  expect(readFileSync(path.join(directory, "output.txt"), "utf8")).toBe("first");
});

test("deletes a file that the build no longer produces", async () => {
  const directory = createDirectory();
  await runBuild(directory, "first", "old.txt");

  await runBuild(directory, "second", "new.txt");

  expect(existsSync(path.join(directory, "old.txt"))).toBe(false);
});
