import { mkdirSync } from "node:fs";
import { GENERATED_DIRECTORY } from "../src/paths";
import { buildClassifierWorker } from "./buildClassifierWorker";
import { buildGazetteerIfMissing } from "./buildGazetteer";

mkdirSync(GENERATED_DIRECTORY, { recursive: true });
buildGazetteerIfMissing();
await buildClassifierWorker();
