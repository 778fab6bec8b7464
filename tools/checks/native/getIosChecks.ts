import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

import plist from "@expo/plist";
import { IOSConfig } from "expo/config-plugins";

import permissionTexts from "@/locales/en.json";
import widgetConfig from "@/src/constant/widget.json";

const APP_TARGET = "Wanderglyph";
const WIDGET_TARGET = "ExpoWidgetsTarget";
const APP_GROUP = "group.app.wanderglyph";
/** expo-dev-launcher adds this key, and a build phase that removes it from a release build. */
const DEBUG_ONLY_USAGE_KEY = "NSLocalNetworkUsageDescription";

interface AccessedApi {
  NSPrivacyAccessedAPIType: string;
  NSPrivacyAccessedAPITypeReasons: string[];
}

/** Returns the assertions on the iOS project in `outputDirectory`, by name. */
export function getIosChecks(outputDirectory: string): Record<string, () => void> {
  const readText = (file: string) => readFileSync(path.join(outputDirectory, "ios", file), "utf8");
  const readPlist = (file: string) => ({ ...plist.parse(readText(file)) });
  const info = readPlist(`${APP_TARGET}/Info.plist`);
  const project = IOSConfig.XcodeUtils.getPbxproj(outputDirectory);

  function assertInBuildPhase(targetName: string, phaseType: string, fileName: string): void {
    const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
    const phases = project.hash.project.objects[phaseType];
    const files: { comment: string }[] = target.buildPhases.flatMap(
      ({ value }: { value: string }) => phases[value]?.files ?? [],
    );
    assert(
      files.some(({ comment }) => comment.startsWith(fileName)),
      `No ${phaseType} of ${targetName} holds ${fileName}`,
    );
  }

  return {
    "iOS: the app embeds the widget extension"() {
      assertInBuildPhase(APP_TARGET, "PBXCopyFilesBuildPhase", `${WIDGET_TARGET}.appex`);
      assertInBuildPhase(WIDGET_TARGET, "PBXSourcesBuildPhase", `${widgetConfig.iosName}.swift`);
    },
    "iOS: the widget is small and medium"() {
      assert.match(
        readText(`${WIDGET_TARGET}/${widgetConfig.iosName}.swift`),
        /\.supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/,
      );
    },
    "iOS: the app handles the widget's URL"() {
      const [scheme] = widgetConfig.mapUrl.split(":");
      assert(info.CFBundleURLTypes[0].CFBundleURLSchemes.includes(scheme));
    },
    "iOS: the app group is the only entitlement of the app and of the widget"() {
      for (const target of [APP_TARGET, WIDGET_TARGET]) {
        assert.deepEqual(readPlist(`${target}/${target}.entitlements`), {
          "com.apple.security.application-groups": [APP_GROUP],
        });
        assert.equal(readPlist(`${target}/Info.plist`).ExpoWidgetsAppGroupIdentifier, APP_GROUP);
      }
    },
    "iOS: location and audio run in the background"() {
      for (const mode of ["location", "audio"]) {
        assert(info.UIBackgroundModes.includes(mode), `UIBackgroundModes lacks "${mode}"`);
      }
    },
    "iOS: the only purpose strings are location and motion, from locales/en.json"() {
      const usageEntries = Object.entries(info).filter(
        ([key]) => key.endsWith("UsageDescription") && key !== DEBUG_ONLY_USAGE_KEY,
      );
      assert.deepEqual(Object.fromEntries(usageEntries), permissionTexts.ios);
      assert.deepEqual(Object.keys(permissionTexts.ios), [
        "NSLocationWhenInUseUsageDescription",
        "NSLocationAlwaysAndWhenInUseUsageDescription",
        "NSMotionUsageDescription",
      ]);
    },
    "iOS: the app and the widget bundle the privacy manifest"() {
      for (const target of [APP_TARGET, WIDGET_TARGET]) {
        assertInBuildPhase(target, "PBXResourcesBuildPhase", "PrivacyInfo.xcprivacy");
      }
    },
    "iOS: the privacy manifest declares no tracking and no collected data"() {
      const manifest = readPlist(`${APP_TARGET}/PrivacyInfo.xcprivacy`);
      assert.equal(manifest.NSPrivacyTracking, false);
      assert.deepEqual(manifest.NSPrivacyTrackingDomains, []);
      assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
    },
    "iOS: the privacy manifest gives a reason for each restricted API"() {
      const apis: AccessedApi[] = readPlist(
        `${APP_TARGET}/PrivacyInfo.xcprivacy`,
      ).NSPrivacyAccessedAPITypes;
      const justifiedTypes = apis
        .filter((api) => api.NSPrivacyAccessedAPITypeReasons.length > 0)
        .map((api) => api.NSPrivacyAccessedAPIType.replace("NSPrivacyAccessedAPICategory", ""));
      assert.deepEqual(justifiedTypes.sort(), [
        "DiskSpace",
        "FileTimestamp",
        "SystemBootTime",
        "UserDefaults",
      ]);
    },
    "iOS: the launch excludes the database and the widget's files from backups"() {
      assertInBuildPhase(APP_TARGET, "PBXSourcesBuildPhase", "BackupExclusion.swift");
      assert.match(
        readText(`${APP_TARGET}/AppDelegate.swift`),
        /-> Bool \{\s+BackupExclusion\.excludeDirectories\(\)/,
      );
    },
  };
}
