import { spawnSync } from "node:child_process";
import path from "node:path";
import { parseArgs } from "node:util";

import { runCommand } from "@/tools/shared/runCommand";

const USAGE =
  "npm run screenshots -- --output DIR [--variant light|dark|small|small-dark|large-text|small-large-text]... [--grep PATTERN] [FILE]...";

runCommand(async () => {
  const { values: flags, positionals: fileFilters } = parseArgs({
    allowPositionals: true,
    options: {
      output: { type: "string" },
      variant: { type: "string", multiple: true, default: ["light"] },
      grep: { type: "string", default: "." },
    },
  });
  if (flags.output === undefined) throw new Error(`--output is required. Usage: ${USAGE}`);

  const { status } = spawnSync(
    "playwright",
    [
      "test",
      ...fileFilters,
      "--config=test/screenshots/playwright.config.ts",
      `--grep=${flags.grep}`,
      ...flags.variant.map((variant) => `--project=${variant}`),
    ],
    { env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(flags.output) }, stdio: "inherit" },
  );
  process.exitCode = status ?? 1;
});
