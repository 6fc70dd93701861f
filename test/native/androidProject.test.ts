import { existsSync } from "node:fs";
import path from "node:path";
import { AndroidConfig } from "expo/config-plugins";
import { beforeAll, expect, test, vi } from "vitest";
import { darkPalette, lightPalette } from "../../apps/mobile/src/theme/palettes";
import { listMergedPermissions } from "./androidPermissions";
import { listLinkedPackages } from "./autolinking";
import { CLI_TIMEOUT_MS, RELEASE_DIRECTORY } from "./expoCli";
import { generateNativeProject, type NativeProject } from "./prebuild";

const { Manifest, Scheme } = AndroidConfig;

vi.setConfig({ testTimeout: CLI_TIMEOUT_MS, hookTimeout: CLI_TIMEOUT_MS });

let project: NativeProject;
let manifest: AndroidConfig.Manifest.AndroidManifest;

beforeAll(async () => {
  project = await generateNativeProject("apps/mobile", "android", {
    SERVER_URL: "https://swap.example",
    APP_ID: "org.example.swap",
    BUILD_NUMBER: "42",
    GOOGLE_MAPS_ANDROID_KEY: "maps-key",
  });
  manifest = await Manifest.readAndroidManifestAsync(
    path.join(project.directory, "app/src/main/AndroidManifest.xml"),
  );
  return project.deleteFiles;
});

test("declares only the expected permissions, including those of the libraries", async () => {
  const packageDirectories = await listLinkedPackages(RELEASE_DIRECTORY, "android");

  expect(await listMergedPermissions(manifest, packageDirectories)).toEqual([
    "android.permission.ACCESS_COARSE_LOCATION",
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.CAMERA",
    "android.permission.INTERNET",
    "android.permission.POST_NOTIFICATIONS",
    "android.permission.VIBRATE",
    "android.permission.WAKE_LOCK",
    "android.permission.WRITE_EXTERNAL_STORAGE",
  ]);
});

test("limits the storage permission to Android 9 and older", () => {
  expect(manifest.manifest["uses-permission"]).toContainEqual({
    $: {
      "android:name": "android.permission.WRITE_EXTERNAL_STORAGE",
      "android:maxSdkVersion": "28",
      "tools:replace": "android:maxSdkVersion",
    },
  });
});

test("disables backup", () => {
  expect(Manifest.getMainApplicationOrThrow(manifest).$["android:allowBackup"]).toBe("false");
});

test("does not allow cleartext traffic", () => {
  const attributes = Manifest.getMainApplicationOrThrow(manifest).$;

  expect(attributes["android:usesCleartextTraffic"]).toBeUndefined();
});

test("locks the orientation to portrait", () => {
  expect(Manifest.getMainActivityOrThrow(manifest).$["android:screenOrientation"]).toBe("portrait");
});

test("registers no URL scheme", () => {
  expect(Scheme.getSchemesFromManifest(manifest)).toEqual([]);
});

test("passes the key to Google Maps", () => {
  const key = Manifest.getMainApplicationMetaDataValue(manifest, "com.google.android.geo.API_KEY");

  expect(key).toBe("maps-key");
});

test("uses APP_ID as the application id", () => {
  expect(project.readFile("app/build.gradle")).toContain("applicationId 'org.example.swap'");
});

test("uses BUILD_NUMBER as the version code", () => {
  expect(project.readFile("app/build.gradle")).toContain("versionCode 42");
});

test("gives Gradle a repository that contains Notifee's core library", () => {
  const [, json] = project.readFile("gradle.properties").match(/^android.extraMavenRepos=(.*)$/m)!;
  const [{ url }] = JSON.parse(json!);

  expect(existsSync(path.resolve(project.directory, url, "app/notifee/core"))).toBe(true);
});

test("has the drawable that notifications use as their icon", () => {
  expect(project.readFile("app/src/main/res/drawable/notification_icon.xml")).toMatch(/^<vector/);
});

test("follows the system's appearance", () => {
  expect(project.readFile("app/src/main/res/values/strings.xml")).toMatch(
    /expo_system_ui_user_interface_style.*>automatic</,
  );
});

test.each([
  ["values", lightPalette.primary],
  ["values-night", darkPalette.primary],
])("sets the accent colour in %s to %s", (directoryName, color) => {
  expect(project.readFile(`app/src/main/res/${directoryName}/colors.xml`)).toContain(
    `<color name="colorAccent">${color}</color>`,
  );
});
