import { runCommand } from "@/tools/shared/runCommand";

import { buildCatalog } from "./build/buildCatalog";
import { buildSkins } from "./build/buildSkins";
import { BUNDLED_DEFINITIONS } from "./definitions";
import { CATALOG_DEFINITIONS } from "./definitions/catalog";
import { CATALOG_OUTPUT_DIRECTORY, OUTPUT_DIRECTORY } from "./paths";

runCommand(async () => {
  await buildSkins(BUNDLED_DEFINITIONS, OUTPUT_DIRECTORY);
  await buildCatalog(CATALOG_DEFINITIONS, CATALOG_OUTPUT_DIRECTORY);
  console.error(
    `Built skins: ${BUNDLED_DEFINITIONS.length} bundled, ${CATALOG_DEFINITIONS.length} in the catalog`,
  );
});
