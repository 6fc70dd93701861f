import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type Mod,
} from "expo/config-plugins";
import { darkPalette, lightPalette } from "../src/theme/palettes";

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = "colorAccent";

function createColorMod(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (modConfig) => ({
    ...modConfig,
    modResults: Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value }),
  });
}

/** Colours Android's dialog buttons, date picker and text cursor, which are teal by default. */
export function withAccentColor(config: ExpoConfig): ExpoConfig {
  config = withAndroidColors(config, createColorMod(lightPalette.primary));
  config = withAndroidColorsNight(config, createColorMod(darkPalette.primary));
  return withAndroidStyles(config, (modConfig) => ({
    ...modConfig,
    modResults: Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    }),
  }));
}
