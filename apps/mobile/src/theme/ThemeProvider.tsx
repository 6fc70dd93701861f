import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useAtomValue } from "jotai";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { useServices } from "../services/services";
import { themePreferenceAtom } from "../state/themePreference";
import { ThemeContext, THEMES } from "./useTheme";

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { setNativeColorScheme } = useServices();
  const preference = useAtomValue(themePreferenceAtom);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = THEMES[preference === "system" ? systemScheme : preference];

  useEffect(() => {
    setNativeColorScheme(preference);
  }, [setNativeColorScheme, preference]);
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.canvas);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}
