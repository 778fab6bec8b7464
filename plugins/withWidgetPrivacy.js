const { cpSync } = require("node:fs");
const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
} = require("expo/config-plugins");

const EXTENSION_TARGET_NAME = "ExpoWidgetsTarget";
const PRIVACY_MANIFEST_NAME = "PrivacyInfo.xcprivacy";
const LIBRARY_PROVIDER = "com.reactnativeandroidwidget.RNWidgetImageProvider";
const APP_PROVIDER = "app.wanderglyph.widget.WidgetImageProvider";

/** expo-widgets enables push notifications and Live Activities whatever its options are. */
function withoutUnusedCapabilities(config) {
  const entitledConfig = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
  return withInfoPlist(entitledConfig, (modConfig) => {
    modConfig.modResults.NSSupportsLiveActivities = false;
    return modConfig;
  });
}

/** The extension reads user defaults, so its bundle needs the privacy manifest too. */
function withExtensionPrivacyManifest(config) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const [targetId, target] = Object.entries(project.pbxNativeTargetSection()).find(
      ([, { name }]) => name === EXTENSION_TARGET_NAME,
    );
    if (target.buildPhases.some(({ comment }) => comment === "Resources")) return modConfig;

    const [fileRef] = Object.entries(project.pbxFileReferenceSection()).find(([, file]) =>
      file.path?.includes(PRIVACY_MANIFEST_NAME),
    );
    const buildFile = {
      uuid: project.generateUuid(),
      fileRef,
      basename: PRIVACY_MANIFEST_NAME,
      group: "Resources",
      target: targetId,
    };
    project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetId);
    project.addToPbxBuildFileSection(buildFile);
    project.addToPbxResourcesBuildPhase(buildFile);
    return modConfig;
  });
}

function withImageProviderSource(config) {
  return withDangerousMod(config, [
    "android",
    (modConfig) => {
      const sourcePath = `app/src/main/java/${APP_PROVIDER.replaceAll(".", "/")}.java`;
      cpSync(
        require.resolve("./native/android/WidgetImageProvider.java"),
        path.join(modConfig.modRequest.platformProjectRoot, sourcePath),
      );
      return modConfig;
    },
  ]);
}

/** react-native-android-widget's provider lets every installed app read the widget's bitmap. */
function withImageProviderManifest(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const providers = application.provider ?? [];
    if (providers.some(({ $ }) => $["android:name"] === APP_PROVIDER)) return modConfig;

    application.provider = [
      ...providers,
      { $: { "android:name": LIBRARY_PROVIDER, "tools:node": "remove" } },
      {
        $: {
          "android:name": APP_PROVIDER,
          "android:authorities": "${applicationId}.rnwidget.imageprovider",
          "android:exported": "true",
        },
      },
    ];
    // From Android 11, an app can resolve the launcher only when it declares this query.
    manifest.queries[0].intent.push({
      action: [{ $: { "android:name": "android.intent.action.MAIN" } }],
      category: [{ $: { "android:name": "android.intent.category.HOME" } }],
    });
    return modConfig;
  });
}

/** Must precede the widget libraries in `plugins`, because mods run in reverse order. */
module.exports = function withWidgetPrivacy(config) {
  return withPlugins(config, [
    withoutUnusedCapabilities,
    withExtensionPrivacyManifest,
    withImageProviderSource,
    withImageProviderManifest,
  ]);
};
