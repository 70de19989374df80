import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import plist from "@expo/plist";
import { XML } from "expo/config-plugins";

const APP = path.resolve(__dirname, "..");
const REPOSITORY = path.resolve(APP, "../..");

const ALLOWED_PERMISSIONS = [
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
  "MODIFY_AUDIO_SETTINGS",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "SCHEDULE_EXACT_ALARM",
  "VIBRATE",
];

/** Besides the `CFBundle…` keys, which only identify the app. */
const ALLOWED_PLIST_KEYS = [
  "CADisableMinimumFrameDurationOnPhone",
  "ITSAppUsesNonExemptEncryption",
  "LSMinimumSystemVersion",
  "LSRequiresIPhoneOS",
  "NSAppTransportSecurity",
  "NSUserActivityTypes",
  "RCTAsyncStorageExcludeFromBackup",
  "RCTMetroPort",
  "UIApplicationSceneManifest",
  "UIBackgroundModes",
  "UILaunchStoryboardName",
  "UIRequiredDeviceCapabilities",
  "UIRequiresFullScreen",
  "UIStatusBarStyle",
  "UISupportedInterfaceOrientations",
  "UIUserInterfaceStyle",
  "UIViewControllerBasedStatusBarAppearance",
];

let project;

const read = (...parts) => fs.readFileSync(path.resolve(project, ...parts), "utf8");
const readXml = (...parts) => XML.parseXMLAsync(read(...parts));
const readPlist = (file) => plist.parse(read("ios/Wafa", file));
const isImage = (value) => typeof value === "string" && value.endsWith(".png");

beforeAll(() => {
  project = fs.mkdtempSync(path.join(os.tmpdir(), "wafa-native-"));
  for (const name of ["package.json", "locales", "plugins"]) {
    fs.cpSync(path.join(APP, name), path.join(project, name), { recursive: true });
  }
  const modules = path.join(project, "node_modules");
  fs.symlinkSync(path.join(REPOSITORY, "node_modules"), modules, "junction");

  // Resizing the images is most of a prebuild's time and changes no permission.
  const config = JSON.parse(read(APP, "app.json"), (_, value) =>
    isImage(value) ? undefined : value,
  );
  fs.writeFileSync(path.join(project, "app.json"), JSON.stringify(config));

  execFileSync(path.join(modules, ".bin/expo"), ["prebuild", "--no-install"], {
    cwd: project,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", TMPDIR: project },
    stdio: "pipe",
  });
}, 120_000);

afterAll(() => fs.rmSync(project, { recursive: true, force: true }));

function libraryManifests() {
  const { packages } = JSON.parse(read(REPOSITORY, "package-lock.json"));
  const sourceSets = ["android/src/main", "android/src/release", "ReactAndroid/src/main"];
  return Object.keys(packages)
    .flatMap((folder) => sourceSets.map((set) => path.join(REPOSITORY, folder, set)))
    .filter((folder) => fs.existsSync(folder))
    .flatMap((folder) => fs.readdirSync(folder).map((name) => path.join(folder, name)))
    .filter((file) => path.basename(file).startsWith("AndroidManifest"));
}

/** Follows Gradle's merge: all that any manifest asks for, less what is marked for removal. */
async function permissionsOf(buildType) {
  const own = ["main", buildType].map((set) => `android/app/src/${set}/AndroidManifest.xml`);
  const manifests = await Promise.all([...own, ...libraryManifests()].map((file) => readXml(file)));
  const entries = manifests
    .flatMap(({ manifest }) => [manifest["uses-permission"], manifest["uses-permission-sdk-23"]])
    .flatMap((elements) => elements ?? [])
    .map(({ $ }) => ({
      name: $["android:name"].replace(/^android\.permission\./, ""),
      removed: $["tools:node"] === "remove",
    }));
  const removed = entries.filter((entry) => entry.removed).map(({ name }) => name);
  const asked = [...new Set(entries.map(({ name }) => name))];
  return { removed, kept: asked.filter((name) => !removed.includes(name)).sort() };
}

async function application() {
  return (await readXml("android/app/src/main/AndroidManifest.xml")).manifest.application[0];
}

describe("Android", () => {
  test("a release asks for the allowed permissions and no others", async () => {
    expect((await permissionsOf("release")).kept).toEqual(ALLOWED_PERMISSIONS);
  });

  test("a debug build can still reach Metro", async () => {
    expect((await permissionsOf("debug")).kept).toContain("INTERNET");
  });

  test("blocks the microphone, and what the libraries that Gradle downloads ask for", async () => {
    expect((await permissionsOf("release")).removed).toEqual(
      expect.arrayContaining([
        "RECORD_AUDIO",
        "READ_APP_BADGE",
        "com.google.android.c2dm.permission.RECEIVE",
        "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
      ]),
    );
  });

  test("the privacy page gives a reason for each permission", () => {
    const page = read(REPOSITORY, "docs/privacy.md");
    expect(ALLOWED_PERMISSIONS.filter((name) => !page.includes(`| \`${name}\``))).toEqual([]);
  });

  test.each(["cloud-backup", "device-transfer"])("%s takes nothing", async (route) => {
    expect((await application()).$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
    const rules = await readXml("android/app/src/main/res/xml/data_extraction_rules.xml");
    const domains = ["root", "file", "database", "sharedpref", "external"];
    expect(rules["data-extraction-rules"][route]).toEqual([
      { exclude: domains.map((domain) => ({ $: { domain, path: "." } })) },
    ]);
  });

  test("Firebase has no project to start with, and updates are off", async () => {
    expect(read("android/app/build.gradle")).not.toContain("google-services");
    expect((await application())["meta-data"]).toContainEqual({
      $: { "android:name": "expo.modules.updates.ENABLED", "android:value": "false" },
    });
  });

  test("the app's one service plays audio in the background", async () => {
    expect((await application()).service).toMatchObject([
      { $: { "android:foregroundServiceType": "mediaPlayback", "android:exported": "false" } },
    ]);
  });

  test("the store may grow to 128 MB", () => {
    expect(read("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=128$/m);
  });

  test("supports right-to-left and has its Arabic name", async () => {
    expect((await application()).$["android:supportsRtl"]).toBe("true");
    const { resources } = await readXml("android/app/src/main/res/values-b+ar/strings.xml");
    expect(resources.string).toEqual([{ $: { name: "app_name" }, _: "وفاء" }]);
  });

  test("opens wafa: links and no others", async () => {
    const filters = (await application()).activity[0]["intent-filter"];
    expect(filters.flatMap(({ data }) => data ?? [])).toEqual([
      { $: { "android:scheme": "wafa" } },
    ]);
  });

  test("system dialogs take the brand colour in both themes", () => {
    const resource = (file) => read("android/app/src/main/res", file);
    expect(resource("values/styles.xml")).toContain('"colorAccent">@color/colorAccent<');
    expect(resource("values/colors.xml")).toContain('"colorAccent">#2C5745<');
    expect(resource("values-night/colors.xml")).toContain('"colorAccent">#8FC3AA<');
  });
});

describe("iOS", () => {
  test("Info.plist has the allowed keys, so it asks for no microphone or other access", () => {
    const keys = Object.keys(readPlist("Info.plist")).filter((key) => !key.startsWith("CFBundle"));
    expect(keys.sort()).toEqual(ALLOWED_PLIST_KEYS);
  });

  test("only audio runs in the background", () => {
    expect(readPlist("Info.plist").UIBackgroundModes).toEqual(["audio"]);
  });

  test("there is no entitlement, for push or iCloud or anything else", () => {
    expect(readPlist("Wafa.entitlements")).toEqual({});
  });

  test("the store stays out of iCloud, and updates are off", () => {
    expect(readPlist("Info.plist").RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(readPlist("Supporting/Expo.plist").EXUpdatesEnabled).toBe(false);
  });

  test("declares both languages and has its Arabic name", () => {
    expect(readPlist("Info.plist").CFBundleLocalizations).toEqual(["ar", "en"]);
    expect(read("ios/Wafa/Supporting/ar.lproj/InfoPlist.strings")).toBe(
      '"CFBundleDisplayName" = "وفاء";',
    );
  });
});

test("every image that app.json names is a square PNG", () => {
  const images = read(APP, "app.json").split('"').filter(isImage);
  expect(images).not.toEqual([]);
  for (const image of images) {
    const bytes = fs.readFileSync(path.join(APP, image));
    expect(bytes.toString("ascii", 1, 4)).toBe("PNG");
    expect(bytes.readUInt32BE(16)).toBe(bytes.readUInt32BE(20));
  }
});
