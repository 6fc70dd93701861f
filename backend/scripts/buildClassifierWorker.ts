import { build } from "esbuild";
import { CLASSIFIER_WORKER_PATH } from "../src/adapters/classifier/workerPool";
import { BACKEND_DIRECTORY } from "../src/paths";

/** Node 20 cannot start a TypeScript worker, even under tsx, so every environment runs this bundle. */
export async function buildClassifierWorker(): Promise<void> {
  await build({
    absWorkingDir: BACKEND_DIRECTORY,
    entryPoints: ["src/adapters/classifier/worker.ts"],
    outfile: CLASSIFIER_WORKER_PATH,
    bundle: true,
    packages: "external",
    platform: "node",
    format: "esm",
    target: "node20",
  });
}
