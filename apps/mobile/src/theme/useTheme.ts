import { createContext, use } from "react";
import type { StyleSheet, ViewStyle } from "react-native";
import { darkPalette, lightPalette, type Palette } from "./palettes";
import { CARD_SHADOW } from "./tokens";

type ColorScheme = "light" | "dark";

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  /** Separates a card from the canvas: a shadow in light, a hairline in dark. */
  elevation: ViewStyle;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: "light", colors: lightPalette, elevation: { boxShadow: CARD_SHADOW } },
  dark: {
    scheme: "dark",
    colors: darkPalette,
    elevation: { borderWidth: 1, borderColor: darkPalette.hairline },
  },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds the style sheet once per theme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = { light: buildStyles(THEMES.light), dark: buildStyles(THEMES.dark) };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
