import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { getErrorMessage } from "@/src/utils/getErrorMessage";
import { PROJECT_DIRECTORY } from "@/tools/shared/projectDirectory";
import { runCommand } from "@/tools/shared/runCommand";
import { runExpo } from "@/tools/shared/runExpo";

import { getAndroidChecks } from "./native/getAndroidChecks";
import { getIosChecks } from "./native/getIosChecks";

/** Prebuild may rewrite these. */
const COPIED_ENTRIES = ["app.config.ts", "package.json"];
const LINKED_ENTRIES = ["assets", "locales", "node_modules", "plugins", "src"];

/** Prebuilds a copy of the project, which leaves an existing ios/ and android/ untouched. */
async function runPrebuild(outputDirectory: string): Promise<void> {
  for (const entry of COPIED_ENTRIES) {
    cpSync(path.join(PROJECT_DIRECTORY, entry), path.join(outputDirectory, entry));
  }
  for (const entry of LINKED_ENTRIES) {
    symlinkSync(path.join(PROJECT_DIRECTORY, entry), path.join(outputDirectory, entry), "junction");
  }
  await runExpo(["prebuild", "--no-install"], { cwd: outputDirectory, env: { CI: "1" } });
}

async function runChecks(checks: Record<string, () => unknown>): Promise<void> {
  let failureCount = 0;
  for (const [name, check] of Object.entries(checks)) {
    try {
      await check();
      console.log(`ok    ${name}`);
    } catch (error) {
      failureCount++;
      console.error(`FAIL  ${name}\n${getErrorMessage(error)}`);
    }
  }
  if (failureCount > 0) throw new Error(`${failureCount} of the native project checks failed`);
}

runCommand(async () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "wanderglyph-prebuild-"));
  try {
    await runPrebuild(outputDirectory);
    await runChecks({
      ...getIosChecks(outputDirectory),
      ...(await getAndroidChecks(outputDirectory, PROJECT_DIRECTORY)),
    });
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
});
