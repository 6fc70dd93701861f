import type { DecodedPhoto } from "../../media/decodePhoto";
import { PROHIBITED_ENTRIES, SCENE_ENTRIES, type ItemEntry } from "../catalog/catalog";
import { DraftError } from "../draftError";
import type { ImageClassifier, LabelScores } from "../imageClassifier";
import { measureSharpness } from "./measureSharpness";
import { rankEntries, rankItems } from "./rankEntries";

export interface Recognition {
  /** The items that the photo may show, likeliest first. Empty when there is an `error`. */
  items: ItemEntry[];
  /** The response to give unless the user's own words name the subject. */
  error?: DraftError;
  /** The prohibited entry or scene that the photo shows, which can still illustrate a skill. */
  rejectedName?: string;
}

const MIN_SHARPNESS = 16;
const MIN_ITEM_SCORE = 0.3;
const MIN_PROHIBITED_SCORE = 0.6;

function interpretScores(scores: LabelScores): Recognition {
  const items = rankItems(scores);
  const itemScore = items[0]?.score ?? 0;
  const [prohibited] = rankEntries(PROHIBITED_ENTRIES, scores);
  const [scene] = rankEntries(SCENE_ENTRIES, scores);
  const allowedScore = Math.max(itemScore, scene?.score ?? 0);

  if (prohibited && prohibited.score >= Math.max(MIN_PROHIBITED_SCORE, allowedScore)) {
    return { items: [], error: new DraftError("prohibited"), rejectedName: prohibited.entry.name };
  }
  if (allowedScore < MIN_ITEM_SCORE) return { items: [], error: new DraftError("noItem") };
  if (scene && scene.score > itemScore) {
    return { items: [], error: new DraftError("noItem"), rejectedName: scene.entry.name };
  }
  return { items: items.map(({ entry }) => entry) };
}

export async function recognizePhoto(
  classifier: ImageClassifier,
  photo: DecodedPhoto,
): Promise<Recognition> {
  try {
    const [scores, sharpness] = await Promise.all([
      classifier.classifyPhoto(photo),
      measureSharpness(photo),
    ]);
    if (sharpness < MIN_SHARPNESS) return { items: [], error: new DraftError("noDetail") };
    return interpretScores(scores);
  } catch (error) {
    if (error instanceof DraftError) return { items: [], error };
    throw error;
  }
}
