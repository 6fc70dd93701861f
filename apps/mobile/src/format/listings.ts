import type { AvailabilityStatus, Category, Condition, ListingType } from "@overfence/contract";
import type { IconName } from "../components/Icon";
import type { Tone } from "../theme/palettes";

export interface LabelStyle {
  label: string;
  tone: Tone;
}

interface IconLabelStyle extends LabelStyle {
  icon: IconName;
}

export const CATEGORY_STYLES: Record<Category, IconLabelStyle> = {
  furniture: { label: "Furniture", icon: "bed", tone: "primary" },
  electronics: { label: "Electronics", icon: "phone-portrait", tone: "blue" },
  sports: { label: "Sports", icon: "bicycle", tone: "orange" },
  music: { label: "Music", icon: "musical-notes", tone: "purple" },
  clothing: { label: "Clothing", icon: "shirt", tone: "danger" },
  home: { label: "Home", icon: "home", tone: "blue" },
  handmade: { label: "Handmade", icon: "color-palette", tone: "danger" },
  tools: { label: "Tools", icon: "hammer", tone: "orange" },
  skills: { label: "Skills", icon: "school", tone: "purple" },
  other: { label: "Other", icon: "apps", tone: "secondary" },
};

export const TYPE_STYLES: Record<ListingType, IconLabelStyle> = {
  item: { label: "Item", icon: "cube", tone: "primary" },
  skill: { label: "Skill", icon: "school", tone: "purple" },
};

export const STATUS_STYLES: Record<AvailabilityStatus, LabelStyle> = {
  active: { label: "Active", tone: "primary" },
  pending: { label: "Trade pending", tone: "blue" },
  paused: { label: "Paused", tone: "warning" },
  hidden: { label: "Hidden", tone: "danger" },
  traded: { label: "Traded", tone: "secondary" },
  deleted: { label: "Removed", tone: "secondary" },
};

export const CONDITION_LABELS: Record<Exclude<Condition, "n/a">, string> = {
  new: "New",
  like_new: "Like new",
  good: "Good",
  fair: "Fair",
};

export function formatDistanceKm(distanceKm: number): string {
  return distanceKm === 0 ? "Under 1 km" : `${distanceKm} km`;
}

/** Lower-cases a sentence-case title for use mid-sentence; "TV stand" stays as typed. */
export function formatSavedTitle(title: string): string {
  return `Wants your ${title.replace(/^\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase())}`;
}
