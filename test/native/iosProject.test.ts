import plist from "@expo/plist";
import { IOSConfig, type InfoPlist } from "expo/config-plugins";
import { beforeAll, expect, test } from "vitest";
import { CLI_TIMEOUT_MS } from "./expoCli";
import { generateNativeProject, type NativeProject } from "./prebuild";

const XCODE_PROJECT_PATH = "Overfence.xcodeproj/project.pbxproj";

let project: NativeProject;
let infoPlist: InfoPlist;

beforeAll(async () => {
  project = await generateNativeProject("apps/mobile", "ios", {
    SERVER_URL: "https://swap.example",
    APP_ID: "org.example.swap",
    BUILD_NUMBER: "42",
  });
  infoPlist = plist.parse(project.readFile("Overfence/Info.plist"));
  return project.deleteFiles;
}, CLI_TIMEOUT_MS);

test("has only the expected usage texts", () => {
  const usageEntries = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith("UsageDescription"),
  );

  expect(Object.fromEntries(usageEntries)).toEqual({
    NSCameraUsageDescription: expect.stringContaining("Overfence uses the camera"),
    NSPhotoLibraryUsageDescription: expect.stringContaining("Overfence uses the photos"),
    NSLocationWhenInUseUsageDescription: expect.stringContaining("Overfence uses your location"),
    NSMotionUsageDescription: expect.stringContaining("Overfence never reads your motion"),
    NSLocalNetworkUsageDescription: expect.stringContaining("Expo Dev Launcher"),
  });
});

test("removes the dev launcher's local network text from release builds", () => {
  expect(project.readFile(XCODE_PROJECT_PATH)).toContain("Strip Local Network Keys for Release");
});

test("compiles permission handlers for the camera and notifications only", () => {
  const [, handlerList] = project.readFile("Podfile").match(/setup_permissions\(\[(.*?)\]\)/s)!;

  expect(handlerList!.match(/\w+/g)).toEqual(["Camera", "Notifications"]);
});

test("has one entitlement, for the passkeys of the server's domain", () => {
  expect(plist.parse(project.readFile("Overfence/Overfence.entitlements"))).toEqual({
    "com.apple.developer.associated-domains": ["webcredentials:swap.example"],
  });
});

test("declares no background mode", () => {
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

test("requires HTTPS outside the local network", () => {
  expect(infoPlist.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
});

test("locks the orientation to portrait", () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
    "UIInterfaceOrientationPortrait",
    "UIInterfaceOrientationPortraitUpsideDown",
  ]);
});

test("follows the system's appearance", () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe("Automatic");
});

test("adopts the scene life cycle, which Xcode 27 requires", () => {
  expect(infoPlist).toHaveProperty("UIApplicationSceneManifest.UISceneConfigurations");
});

test("registers no URL scheme but its app id", () => {
  expect(IOSConfig.Scheme.getSchemesFromPlist(infoPlist)).toEqual(["org.example.swap"]);
});

test("uses APP_ID as the bundle identifier", () => {
  expect(project.readFile(XCODE_PROJECT_PATH)).toMatch(
    /PRODUCT_BUNDLE_IDENTIFIER = "?org\.example\.swap"?;/,
  );
});

test("uses BUILD_NUMBER as the bundle version", () => {
  expect(infoPlist.CFBundleVersion).toBe("42");
});
