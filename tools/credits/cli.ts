import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { Credit, Credits } from "@/src/features/settings/types/credits.types";
import { PROJECT_DIRECTORY } from "@/tools/shared/projectDirectory";
import { runCommand } from "@/tools/shared/runCommand";
import { FALLBACK_FACES } from "@/tools/skins/build/glyphCoverage";
import { BUNDLED_DEFINITIONS } from "@/tools/skins/definitions";
import { CATALOG_DEFINITIONS } from "@/tools/skins/definitions/catalog";

import bundledPackages from "./bundledPackages.json";

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, "assets/generated/credits.json");
const FONT_SCOPE_DIRECTORY = "node_modules/@expo-google-fonts/";

/** Linked by the native builds, so absent from the JavaScript bundle. */
const NATIVE_LIBRARIES: Credit[] = [
  {
    name: "MapLibre Native",
    license: "BSD-2-Clause",
    notice: "© MapLibre contributors, © Mapbox. See github.com/maplibre/maplibre-native.",
  },
  { name: "Hermes", license: "MIT", notice: "© Meta Platforms, Inc. and affiliates." },
  { name: "SQLite", license: "Public domain", notice: "See sqlite.org/copyright.html." },
];

function readPackageFile(packageDirectory: string, fileName: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, packageDirectory, fileName), "utf8");
}

/** Joins hard-wrapped lines, so that paragraphs fit the width of a phone. */
function unwrapLines(text: string): string {
  const paragraphs = text.trim().split(/\s*\n\s*\n\s*/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, " ")).join("\n\n");
}

function readFontCredit(packageDirectory: string): Credit {
  const { family } = JSON.parse(readPackageFile(packageDirectory, "metadata.json"));
  const { license } = JSON.parse(readPackageFile(packageDirectory, "package.json"));
  const notice = unwrapLines(readPackageFile(packageDirectory, "LICENSE_FONT"));
  // The package's own code is MIT, and the rest of the expression is the font's license.
  return { name: family, license: license.replace("MIT AND ", ""), notice };
}

function readLibraryCredit(packageDirectory: string): Credit {
  const { name, license } = JSON.parse(readPackageFile(packageDirectory, "package.json"));
  const licenseFileName = readdirSync(path.join(PROJECT_DIRECTORY, packageDirectory)).find(
    (fileName) => /^licen[cs]e/i.test(fileName),
  );
  const notice = licenseFileName
    ? unwrapLines(readPackageFile(packageDirectory, licenseFileName))
    : `Used under the ${license} licence.`;
  return { name, license, notice };
}

function sortDistinctCredits(credits: Credit[]): Credit[] {
  const distinctCredits = [...new Map(credits.map((credit) => [credit.name, credit])).values()];
  return distinctCredits.sort((first, second) => first.name.localeCompare(second.name, "en"));
}

/** Writes the credits of the skins' fonts and of the packages that `check:bundles` found. */
runCommand(async () => {
  const skinFaces = [...BUNDLED_DEFINITIONS, ...CATALOG_DEFINITIONS].flatMap(({ fonts }) => [
    fonts.display.face,
    fonts.body.face,
  ]);
  const packageDirectories = [
    ...bundledPackages,
    ...[...skinFaces, ...FALLBACK_FACES].map((face) => FONT_SCOPE_DIRECTORY + face.packageName),
  ];
  const isFont = (directory: string) => directory.startsWith(FONT_SCOPE_DIRECTORY);
  const credits: Credits = {
    fonts: sortDistinctCredits(packageDirectories.filter(isFont).map(readFontCredit)),
    libraries: sortDistinctCredits([
      ...NATIVE_LIBRARIES,
      ...packageDirectories.filter((directory) => !isFont(directory)).map(readLibraryCredit),
    ]),
  };

  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(OUTPUT_PATH, JSON.stringify(credits));
});
