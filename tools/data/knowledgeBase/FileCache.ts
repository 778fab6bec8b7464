import { createHash } from "node:crypto";
import { mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";

import { millisecondsInDay } from "date-fns/constants";

const MAX_AGE_MS = 30 * millisecondsInDay;

/** JSON values on disk, one file each. A value counts as absent after 30 days. */
export class FileCache<Value> {
  private readonly directory: string;
  private readonly namespace: string;
  /** Fixed, so that no value expires during a build. */
  private readonly minModifiedTime = Date.now() - MAX_AGE_MS;

  /** Caches of different `namespace` values can share `directory`. */
  constructor(directory: string, namespace: string) {
    this.directory = directory;
    this.namespace = namespace;
    mkdirSync(directory, { recursive: true });
  }

  has(key: string): boolean {
    const stats = statSync(this.getPath(key), { throwIfNoEntry: false });
    return stats !== undefined && stats.mtimeMs >= this.minModifiedTime;
  }

  get(key: string): Value | undefined {
    return this.has(key) ? JSON.parse(readFileSync(this.getPath(key), "utf8")) : undefined;
  }

  /** Writes atomically, so that an interrupted build leaves no partial value. */
  set(key: string, value: Value): void {
    const temporaryPath = `${this.getPath(key)}.${process.pid}`;
    writeFileSync(temporaryPath, JSON.stringify(value));
    renameSync(temporaryPath, this.getPath(key));
  }

  private getPath(key: string): string {
    const digest = createHash("sha256").update(`${this.namespace}\n${key}`).digest("hex");
    return path.join(this.directory, `${digest}.json`);
  }
}
