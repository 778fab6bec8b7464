import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import path from "node:path";

import { AndroidConfig, XML } from "expo/config-plugins";

import widgetConfig from "@/src/constant/widget.json";

import { getLibraryDirectories, readLibraryPermissions } from "./readLibraryPermissions";

const EXPECTED_PERMISSIONS = [
  "ACCESS_BACKGROUND_LOCATION",
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_LOCATION",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "VIBRATE",
].map((name) => `android.permission.${name}`);

/** A Maven dependency's manifest cannot be read here, so these need an explicit removal. */
const FORBIDDEN_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.gms.permission.AD_ID",
];

const ALL_DOMAINS = ["root", "file", "database", "sharedpref", "external"];
const TRANSFERRED_DOMAINS = ["file", "database", "sharedpref"];

interface XmlElement {
  $: Record<string, string>;
}

type XmlChildren = Record<string, XmlElement[] | undefined>;

const getName = ({ $ }: XmlElement) => $["android:name"];
const isRemoved = ({ $ }: XmlElement) => $["tools:node"] === "remove";

/** Asserts that `section` holds one `ruleName` rule for all of each domain, and nothing else. */
function assertRules(section: unknown, ruleName: string, domains: string[], attributes = {}): void {
  const rules = domains.map((domain) => ({ $: { domain, path: ".", ...attributes } }));
  // The parser's objects have no prototype.
  assert.deepEqual(JSON.parse(JSON.stringify(section)), { [ruleName]: rules });
}

/** Resolves with the assertions on the Android project in `outputDirectory`, by name. */
export async function getAndroidChecks(
  outputDirectory: string,
  projectDirectory: string,
): Promise<Record<string, () => unknown>> {
  const getPath = (file: string) => path.join(outputDirectory, "android/app/src/main", file);
  const readResource = async (file: string) =>
    Object.values(await XML.readXMLAsync({ path: getPath(`res/${file}.xml`) }))[0];
  const assertExists = (file: string) => assert(existsSync(getPath(file)), `${file} is missing`);

  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(
    getPath("AndroidManifest.xml"),
  );
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(document);
  const components = application as unknown as XmlChildren;
  const permissions = (document.manifest["uses-permission"] ?? []) as XmlElement[];
  const removedPermissions = permissions.filter(isRemoved).map(getName);

  return {
    async "Android: a small and a medium widget are declared"() {
      for (const [size, name] of Object.entries(widgetConfig.androidNames)) {
        assert(
          components.receiver?.map(getName).includes(`.widget.${name}`),
          `No ${name} receiver`,
        );
        assertExists(`java/app/wanderglyph/widget/${name}.java`);
        assertExists(`res/drawable/${name.toLowerCase()}_preview.png`);
        const { $ } = (await readResource(
          `xml/widgetprovider_${name.toLowerCase()}`,
        )) as unknown as XmlElement;
        assert.equal($["android:targetCellWidth"], size === "small" ? "2" : "4");
        assert.equal($["android:updatePeriodMillis"], "1800000");
      }
    },
    "Android: expo-widgets is not linked, because its WorkManager classes would be duplicates"() {
      const directories = getLibraryDirectories(projectDirectory);
      assert.deepEqual(
        directories.filter((directory) => directory.includes("expo-widgets")),
        [],
      );
    },
    "Android: the app handles the widget's URL"() {
      const [scheme] = widgetConfig.mapUrl.split(":");
      assert(AndroidConfig.Scheme.getSchemesFromManifest(document).includes(scheme));
    },
    "Android: the widget's bitmap is served by the provider that checks its caller"() {
      assert.deepEqual(components.provider?.filter(isRemoved).map(getName), [
        "com.reactnativeandroidwidget.RNWidgetImageProvider",
      ]);
      assert(
        components.provider.map(getName).includes("app.wanderglyph.widget.WidgetImageProvider"),
      );
      assertExists("java/app/wanderglyph/widget/WidgetImageProvider.java");
    },
    async "Android: the merged permissions are the expected ones, with background location"() {
      const declaredPermissions = new Set([
        ...permissions.map(getName),
        ...(await readLibraryPermissions(projectDirectory)),
      ]);
      assert.deepEqual(
        [...declaredPermissions].filter((name) => !removedPermissions.includes(name)).sort(),
        EXPECTED_PERMISSIONS,
      );
    },
    "Android: no library can add the microphone, storage or the advertising id"() {
      for (const name of FORBIDDEN_PERMISSIONS) {
        assert(removedPermissions.includes(name), `${name} is not in blockedPermissions`);
      }
    },
    async "Android 12 and later: a device transfer is allowed and a cloud backup is not"() {
      assert.equal(application.$["android:allowBackup"], "true");
      assert.equal(application.$["android:dataExtractionRules"], "@xml/data_extraction_rules");
      const sections = (await readResource("xml/data_extraction_rules")) as unknown as XmlChildren;
      assertRules(sections["cloud-backup"]?.[0], "exclude", ALL_DOMAINS);
      assertRules(sections["device-transfer"]?.[0], "include", TRANSFERRED_DOMAINS);
    },
    async "Android 11 and earlier: a cloud backup is not allowed"() {
      assert.equal(application.$["android:fullBackupContent"], "@xml/backup_rules");
      assertRules(await readResource("xml/backup_rules"), "exclude", ALL_DOMAINS);
      assertRules(await readResource("xml-v28/backup_rules"), "include", TRANSFERRED_DOMAINS, {
        requireFlags: "deviceToDeviceTransfer",
      });
    },
  };
}
