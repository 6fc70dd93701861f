import { expect, test } from "vitest";
import { assertReleaseSources } from "./bundles";

const ENTRY_PATH = "/apps/mobile/index.ts";

test.each(["/dev/DevMenu.tsx", "/test/fakes/fakeClock.ts", "/bench/main.ts"])(
  "rejects a bundle that contains %s",
  (sourcePath) => {
    expect(() => assertReleaseSources([ENTRY_PATH, sourcePath])).toThrow(sourcePath);
  },
);

test("accepts a library that has its own dev directory", () => {
  const sourcePaths = [ENTRY_PATH, "/node_modules/library/dev/index.js"];

  expect(() => assertReleaseSources(sourcePaths)).not.toThrow();
});

test("rejects a source map whose paths have another format", () => {
  expect(() => assertReleaseSources(["index.ts", "../../dev/DevMenu.tsx"])).toThrow(
    "Invalid source map",
  );
});
