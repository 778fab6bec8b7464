import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

export type FileContent = string | Uint8Array;

/** File contents by relative path. */
export type OutputFiles = Record<string, FileContent>;

/** The paths that a step wrote, by the hash of its inputs. */
type CacheIndex = Record<string, string[]>;

const CACHE_INDEX_PATH = "build-cache.json";

function hashInputs(inputs: FileContent[]): string {
  const hash = createHash("sha256");
  for (const input of inputs) hash.update(`${input.length}:`).update(input);
  return hash.digest("hex");
}

/** An output directory that skips build steps whose inputs are unchanged. */
export class CachedOutput {
  private readonly previousIndex: CacheIndex = {};
  private readonly index: CacheIndex = {};
  private readonly currentPaths = new Set<string>();

  constructor(private readonly directory: string) {
    const indexPath = path.join(directory, CACHE_INDEX_PATH);
    if (existsSync(indexPath)) {
      this.previousIndex = JSON.parse(readFileSync(indexPath, "utf8"));
      // An interrupted build must not leave an index that describes overwritten files.
      rmSync(indexPath);
    }
  }

  /** Writes `files`. An unchanged file keeps its timestamp, so it triggers no file watcher. */
  writeFiles(subdirectory: string, files: OutputFiles): void {
    for (const [relativePath, content] of Object.entries(files)) {
      const filePath = path.join(this.directory, subdirectory, relativePath);
      this.currentPaths.add(filePath);
      if (existsSync(filePath) && readFileSync(filePath).equals(Buffer.from(content))) continue;
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
    }
  }

  /** Writes the result of `createFiles`, unless the last build wrote it from the same `inputs`. */
  async writeCachedFiles(
    subdirectory: string,
    inputs: FileContent[],
    createFiles: () => Promise<OutputFiles>,
  ): Promise<void> {
    const hash = hashInputs([subdirectory, ...inputs]);
    const cachedPaths = this.previousIndex[hash]?.map((file) =>
      path.join(this.directory, subdirectory, file),
    );
    if (cachedPaths?.every((filePath) => existsSync(filePath))) {
      cachedPaths.forEach((filePath) => this.currentPaths.add(filePath));
      this.index[hash] = this.previousIndex[hash];
      return;
    }
    const files = await createFiles();
    this.writeFiles(subdirectory, files);
    this.index[hash] = Object.keys(files);
  }

  /** Returns the files that this build has produced in `subdirectory`, sorted by relative path. */
  readFiles(subdirectory: string): [relativePath: string, bytes: Buffer][] {
    const prefix = path.join(this.directory, subdirectory, path.sep);
    return [...this.currentPaths]
      .filter((filePath) => filePath.startsWith(prefix))
      .sort()
      .map((filePath) => [filePath.slice(prefix.length), readFileSync(filePath)]);
  }

  /** Stores the cache index and deletes the files that this build did not produce. */
  finishBuild(): void {
    const sortedEntries = Object.entries(this.index).sort(([a], [b]) => (a < b ? -1 : 1));
    this.writeFiles(".", { [CACHE_INDEX_PATH]: JSON.stringify(Object.fromEntries(sortedEntries)) });
    for (const entry of readdirSync(this.directory, { recursive: true, withFileTypes: true })) {
      const filePath = path.join(entry.parentPath, entry.name);
      if (entry.isFile() && !this.currentPaths.has(filePath)) rmSync(filePath);
    }
  }
}
