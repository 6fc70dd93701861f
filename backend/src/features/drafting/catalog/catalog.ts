import type { Category } from "@overfence/contract";
import clothing from "./data/clothing.json";
import electronics from "./data/electronics.json";
import furniture from "./data/furniture.json";
import handmade from "./data/handmade.json";
import home from "./data/home.json";
import music from "./data/music.json";
import other from "./data/other.json";
import prohibited from "./data/prohibited.json";
import scenes from "./data/scenes.json";
import skills from "./data/skills.json";
import sports from "./data/sports.json";
import tools from "./data/tools.json";

/** Multipliers by model label: about 1 for a label that names the entry, less for a lookalike. */
export type LabelWeights = Partial<Record<string, number>>;

/** Something that a photo can show. */
export interface CatalogEntry {
  name: string;
  labeler?: LabelWeights;
  imagenet?: LabelWeights;
}

export interface ItemEntry extends CatalogEntry {
  category: Category;
  /** The name of a more general item, which has no parent itself. */
  parent?: string;
  /** Other words that name this item, or a close relative, in a hint. */
  synonyms?: string[];
  /** Catalog words that describe this item when the photo shows it: "flat tyre" for a bike. */
  parts?: string[];
  /** Whether the plural counts as "a pair of". */
  isPair?: boolean;
  /** True of any such item. Defaults to the parent's. */
  sentence?: string;
}

export interface SkillEntry {
  /** Completes "I offer …", as does each synonym. */
  name: string;
  synonyms?: string[];
  /** Words that suggest the skill in a hint. A topic that names an entry does so in a photo too. */
  topics?: string[];
}

// A word that names items in several categories defaults to the earliest.
const ITEMS_BY_CATEGORY: Record<Exclude<Category, "skills">, Omit<ItemEntry, "category">[]> = {
  furniture,
  electronics,
  sports,
  music,
  clothing,
  home,
  handmade,
  other,
  tools,
};

export const ITEM_ENTRIES: ItemEntry[] = Object.entries(ITEMS_BY_CATEGORY).flatMap(
  ([category, entries]) => entries.map((entry) => ({ ...entry, category: category as Category })),
);
export const SKILL_ENTRIES: SkillEntry[] = skills;
export const PROHIBITED_ENTRIES: CatalogEntry[] = prohibited;
export const SCENE_ENTRIES: CatalogEntry[] = scenes;

const ITEMS_BY_NAME = new Map(ITEM_ENTRIES.map((item) => [item.name, item]));
const SKILLS_BY_TOPIC = new Map(
  SKILL_ENTRIES.flatMap((skill) => (skill.topics ?? []).map((topic) => [topic, skill])),
);

/** Returns the parent of `item`, or `item` itself when it has none. */
export function getRootItem(item: ItemEntry): ItemEntry {
  return ITEMS_BY_NAME.get(item.parent ?? item.name) ?? item;
}

export function findSkillByTopic(topic: string): SkillEntry | undefined {
  const parentName = ITEMS_BY_NAME.get(topic)?.parent;
  return SKILLS_BY_TOPIC.get(topic) ?? SKILLS_BY_TOPIC.get(parentName ?? topic);
}
