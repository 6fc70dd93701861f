import { strFromU8, unzipSync } from "fflate";

const LABELER_LABELS_FILE_NAME = "probability-labels-en.txt";
// "Mouse" is also label 144, the pointing device.
const LABELER_RODENT_INDEX = 334;

/** ImageNet's 398 animal classes, merged by inclusive index range. The first match applies. */
const IMAGENET_ANIMAL_GROUPS = [
  { label: "fish", firstIndex: 1, lastIndex: 2 },
  { label: "bird", firstIndex: 8, lastIndex: 25 },
  { label: "reptile", firstIndex: 26, lastIndex: 51 },
  { label: "dinosaur", firstIndex: 52, lastIndex: 52 },
  { label: "reptile", firstIndex: 53, lastIndex: 69 },
  { label: "bird", firstIndex: 81, lastIndex: 101 },
  { label: "bird", firstIndex: 128, lastIndex: 147 },
  { label: "dog", firstIndex: 152, lastIndex: 276 },
  { label: "cat", firstIndex: 282, lastIndex: 288 },
  { label: "small mammal", firstIndex: 331, lastIndex: 339 },
  { label: "livestock", firstIndex: 340, lastIndex: 340 },
  { label: "livestock", firstIndex: 342, lastIndex: 356 },
  { label: "small mammal", firstIndex: 357, lastIndex: 363 },
  { label: "fish", firstIndex: 390, lastIndex: 398 },
  { label: "wild animal", firstIndex: 1, lastIndex: 398 },
];

function splitLines(contents: Uint8Array): string[] {
  return strFromU8(contents).trim().split("\n");
}

/** Returns the label of each output index. The model file doubles as a ZIP archive of metadata. */
export function readLabelerLabels(modelContents: Uint8Array): string[] {
  const labelsFile = unzipSync(modelContents)[LABELER_LABELS_FILE_NAME];
  if (!labelsFile) throw new Error(`The labeler model contains no ${LABELER_LABELS_FILE_NAME}`);
  return splitLines(labelsFile).with(LABELER_RODENT_INDEX, "Rodent");
}

/** Returns the label of each output index: its animal group, or else the first name of its class. */
export function readImagenetLabels(labelsFile: Uint8Array): string[] {
  return splitLines(labelsFile).map((line, index) => {
    const group = IMAGENET_ANIMAL_GROUPS.find(
      ({ firstIndex, lastIndex }) => index >= firstIndex && index <= lastIndex,
    );
    return group?.label ?? line.replace(/,.*/, "");
  });
}
