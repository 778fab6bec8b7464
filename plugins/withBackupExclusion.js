const { cpSync, readFileSync } = require("node:fs");
const path = require("node:path");

const {
  AndroidConfig,
  IOSConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require("expo/config-plugins");

const NATIVE_DIRECTORY = "plugins/native";
const SWIFT_FILE_NAME = "BackupExclusion.swift";
const SWIFT_CALL = "BackupExclusion.excludeDirectories()";
const LAUNCH_METHOD_PATTERN = /didFinishLaunchingWithOptions launchOptions[^{]*\{\n/;

function withAndroidRuleFiles(config) {
  return withDangerousMod(config, [
    "android",
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      cpSync(
        path.join(projectRoot, NATIVE_DIRECTORY, "android/res"),
        path.join(platformProjectRoot, "app/src/main/res"),
        { recursive: true },
      );
      return modConfig;
    },
  ]);
}

function withAndroidRuleAttributes(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    application.$["android:fullBackupContent"] = "@xml/backup_rules";
    return modConfig;
  });
}

function withIosSourceFile(config) {
  return IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: SWIFT_FILE_NAME,
    contents: readFileSync(require.resolve(`./native/ios/${SWIFT_FILE_NAME}`), "utf8"),
    overwrite: true,
  });
}

function withIosLaunchCall(config) {
  return withAppDelegate(config, (modConfig) => {
    const appDelegate = modConfig.modResults;
    if (appDelegate.contents.includes(SWIFT_CALL)) return modConfig;
    if (!LAUNCH_METHOD_PATTERN.test(appDelegate.contents)) {
      throw new Error(`${appDelegate.path} has no match for ${LAUNCH_METHOD_PATTERN}`);
    }
    appDelegate.contents = appDelegate.contents.replace(
      LAUNCH_METHOD_PATTERN,
      `$&    ${SWIFT_CALL}\n\n`,
    );
    return modConfig;
  });
}

/** Keeps the database and the widget's files out of cloud backups. */
module.exports = function withBackupExclusion(config) {
  return withPlugins(config, [
    withAndroidRuleFiles,
    withAndroidRuleAttributes,
    withIosSourceFile,
    withIosLaunchCall,
  ]);
};
