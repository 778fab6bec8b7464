import { runCommand } from "@/tools/shared/runCommand";

import { buildSkins } from "./build/buildSkins";
import { BUNDLED_DEFINITIONS } from "./definitions";
import { OUTPUT_DIRECTORY } from "./paths";

runCommand(async () => {
  await buildSkins(BUNDLED_DEFINITIONS, OUTPUT_DIRECTORY);
  console.error(`Built ${BUNDLED_DEFINITIONS.length} skins in ${OUTPUT_DIRECTORY}`);
});
