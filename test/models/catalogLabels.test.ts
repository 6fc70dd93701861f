import { readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { MODEL_MANIFEST } from "../../backend/src/adapters/classifier/modelFiles";
import {
  readImagenetLabels,
  readLabelerLabels,
} from "../../backend/src/adapters/classifier/modelLabels";
import {
  ITEM_ENTRIES,
  PROHIBITED_ENTRIES,
  SCENE_ENTRIES,
} from "../../backend/src/features/drafting/catalog/catalog";

test.for([
  ["labeler", readLabelerLabels, MODEL_MANIFEST.labeler],
  ["imagenet", readImagenetLabels, MODEL_MANIFEST.imagenetLabels],
])("every %s label in the catalog exists in its model", ([modelName, readLabels, { urlPath }]) => {
  const contents = readFileSync(path.join(process.env.MODEL_DIR, path.basename(urlPath)));
  const modelLabels = new Set(readLabels(contents));
  const catalogLabels = [...ITEM_ENTRIES, ...PROHIBITED_ENTRIES, ...SCENE_ENTRIES].flatMap(
    (entry) => Object.keys(entry[modelName] ?? {}),
  );

  expect(catalogLabels.filter((label) => !modelLabels.has(label))).toEqual([]);
});
