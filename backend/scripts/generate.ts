import { mkdirSync } from "node:fs";
import { GENERATED_DIRECTORY } from "../src/paths";
import { buildGazetteerIfMissing } from "./buildGazetteer";

mkdirSync(GENERATED_DIRECTORY, { recursive: true });
buildGazetteerIfMissing();
