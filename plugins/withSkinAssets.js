const { cpSync, existsSync, readdirSync, rmSync } = require("node:fs");
const path = require("node:path");

const { IOSConfig, withDangerousMod, withXcodeProject } = require("expo/config-plugins");

/** MapLibre Native reads this directory as `asset://skins`. */
const BUNDLE_DIRECTORY_NAME = "skins";
const SHARED_DIRECTORY_NAMES = ["glyphs", "world"];

/** Copies the files that MapLibre loads by URL. Metro bundles the styles, fonts and overlays. */
function copySkinAssets(projectRoot, targetDirectory) {
  const sourceDirectory = path.join(projectRoot, "assets/skins");
  if (!existsSync(path.join(sourceDirectory, "glyphs"))) {
    throw new Error(`${sourceDirectory} has no glyphs; run "npm run skins:build" first.`);
  }
  const spriteDirectories = readdirSync(sourceDirectory)
    .map((skinId) => path.join(skinId, "sprites"))
    .filter((directory) => existsSync(path.join(sourceDirectory, directory)));

  rmSync(targetDirectory, { recursive: true, force: true });
  for (const directory of [...SHARED_DIRECTORY_NAMES, ...spriteDirectories]) {
    cpSync(path.join(sourceDirectory, directory), path.join(targetDirectory, directory), {
      recursive: true,
    });
  }
}

function withAndroidSkinAssets(config) {
  return withDangerousMod(config, [
    "android",
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const assetsDirectory = path.join(platformProjectRoot, "app/src/main/assets");
      copySkinAssets(projectRoot, path.join(assetsDirectory, BUNDLE_DIRECTORY_NAME));
      return modConfig;
    },
  ]);
}

function withIosSkinAssets(config) {
  return withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot, projectName } = modConfig.modRequest;
    const project = modConfig.modResults;
    const filepath = `${projectName}/${BUNDLE_DIRECTORY_NAME}`;
    copySkinAssets(projectRoot, path.join(platformProjectRoot, filepath));

    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath,
      groupName: projectName,
      project,
      isBuildFile: true,
    });
    // Only a folder reference keeps the subdirectories when Xcode copies it into the bundle.
    project.hasFile(filepath).lastKnownFileType = "folder";
    return modConfig;
  });
}

/** Puts the built sprites, glyphs and world outline into the Android and iOS bundles. */
module.exports = function withSkinAssets(config) {
  return withIosSkinAssets(withAndroidSkinAssets(config));
};
