import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import type { Platform } from "./expoCli";

const TOOLING_PATH_PATTERN = /^\/(dev|test|bench)\//;
const RELEASE_ENTRY_PATH = "/apps/mobile/index.ts";

export interface Bundle {
  sizeBytes: number;
  /** From the repository's root, such as /apps/mobile/App.tsx. */
  sourcePaths: string[];
}

/** Reads a bundle that `expo export --source-maps` wrote to `outputDirectory`. */
export function readBundle(outputDirectory: string, platform: Platform): Bundle {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  return { sizeBytes: statSync(bundlePath).size, sourcePaths: sourceMap.sources };
}

/** Throws if `sourcePaths` includes a file from dev/, test/ or bench/. */
export function assertReleaseSources(sourcePaths: string[]): void {
  // If Metro changed its path format, TOOLING_PATH_PATTERN would silently match nothing.
  if (!sourcePaths.includes(RELEASE_ENTRY_PATH)) {
    throw new Error(`Invalid source map: expected its sources to include ${RELEASE_ENTRY_PATH}`);
  }
  const toolingPaths = sourcePaths.filter((sourcePath) => TOOLING_PATH_PATTERN.test(sourcePath));
  if (toolingPaths.length > 0) {
    throw new Error(`The release bundle contains tooling: ${toolingPaths.join(", ")}`);
  }
}
