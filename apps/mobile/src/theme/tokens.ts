import type { TextStyle } from "react-native";

export const GUTTER = 16;
export const GRID_GAP = 11;
export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 50;
export const RADII = { control: 12, card: 16, sheet: 24, capsule: 999 };
export const CARD_SHADOW = "0px 6px 12px #11182714";

export const TYPOGRAPHY = {
  display: { fontSize: 34, fontWeight: "900", letterSpacing: -0.8 },
  pageTitle: { fontSize: 26, fontWeight: "800", letterSpacing: -0.4 },
  detailTitle: { fontSize: 22, fontWeight: "800", letterSpacing: -0.2 },
  section: { fontSize: 16, fontWeight: "800" },
  row: { fontSize: 14, fontWeight: "700" },
  cardTitle: { fontSize: 13, fontWeight: "800", lineHeight: 17 },
  body: { fontSize: 15, lineHeight: 21 },
  meta: { fontSize: 12, lineHeight: 17 },
  tag: { fontSize: 11, fontWeight: "700" },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
