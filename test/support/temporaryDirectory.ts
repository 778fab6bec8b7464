import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Call at the top level of a test file. The directories are removed after the file's tests. */
export function setUpTemporaryDirectories(): () => string {
  const root = mkdtempSync(path.join(tmpdir(), "wanderglyph-test-"));
  afterAll(() => rmSync(root, { recursive: true, force: true }));
  return () => mkdtempSync(path.join(root, "directory-"));
}
