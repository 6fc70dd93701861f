import { build } from "esbuild";
import packageManifest from "../package.json";
import { BACKEND_DIRECTORY } from "../src/paths";

// Workspace packages are TypeScript source, so they are bundled; the rest load from node_modules.
const externalPackages = Object.keys(packageManifest.dependencies).filter(
  (name) => !name.startsWith("@overfence/"),
);

await build({
  absWorkingDir: BACKEND_DIRECTORY,
  entryPoints: ["src/main.ts", "src/admin.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  sourcemap: true,
  external: externalPackages,
});
