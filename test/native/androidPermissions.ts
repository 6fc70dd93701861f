import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { XML, type AndroidConfig } from "expo/config-plugins";
import { strFromU8, unzipSync } from "fflate";

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const MANIFEST_NAME = "AndroidManifest.xml";
const RELEASE_MANIFEST_PATTERN = /^src[\\/](main|release)[\\/]AndroidManifest\w*\.xml$/;

/** Returns a package's own manifests, and those in the archives that it ships, as Notifee does. */
function readPackageManifests(packageDirectory: string): string[] {
  const androidDirectory = path.join(packageDirectory, "android");
  const relativePaths = readdirSync(androidDirectory, { recursive: true, encoding: "utf8" });
  const sourceManifests = relativePaths
    .filter((relativePath) => RELEASE_MANIFEST_PATTERN.test(relativePath))
    .map((relativePath) => readFileSync(path.join(androidDirectory, relativePath), "utf8"));
  const archivedManifests = relativePaths
    .filter((relativePath) => relativePath.startsWith("libs") && relativePath.endsWith(".aar"))
    .map((relativePath) => unzipSync(readFileSync(path.join(androidDirectory, relativePath))))
    .map((archive) => strFromU8(archive[MANIFEST_NAME]!));
  return [...sourceManifests, ...archivedManifests];
}

/**
 * Returns the sorted permission names that remain after Gradle has merged the packages' manifests
 * into `appManifest`. Libraries that Gradle downloads from Maven are not included.
 */
export async function listMergedPermissions(
  appManifest: AndroidManifest,
  packageDirectories: string[],
): Promise<string[]> {
  const packageManifests = await Promise.all(
    packageDirectories.flatMap(readPackageManifests).map(XML.parseXMLAsync),
  );
  const declarations = [appManifest, ...(packageManifests as AndroidManifest[])]
    .flatMap(({ manifest }) => manifest["uses-permission"] ?? [])
    .map((element) => element.$);

  const names = new Set(declarations.map((attributes) => attributes["android:name"]));
  for (const attributes of declarations) {
    if (attributes["tools:node"] === "remove") names.delete(attributes["android:name"]);
  }
  return [...names].sort();
}
