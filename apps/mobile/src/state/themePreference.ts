import type { ThemePreference } from "@overfence/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { atom } from "jotai";

const STORAGE_KEY = "themePreference";
const currentPreferenceAtom = atom<ThemePreference>("system");

export const themePreferenceAtom = atom(
  (get) => get(currentPreferenceAtom),
  (_get, set, preference: ThemePreference) => {
    set(currentPreferenceAtom, preference);
    void AsyncStorage.setItem(STORAGE_KEY, preference);
  },
);

export async function readThemePreference(): Promise<ThemePreference> {
  const preference = await AsyncStorage.getItem(STORAGE_KEY);
  return preference === "light" || preference === "dark" ? preference : "system";
}
