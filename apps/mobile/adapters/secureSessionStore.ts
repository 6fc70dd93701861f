import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import type { SessionStore } from "../src/services/sessionStore";

const TOKEN_KEY = "sessionToken";
const USER_ID_KEY = "sessionUserId";

export const secureSessionStore: SessionStore = {
  async readSession() {
    const userId = await AsyncStorage.getItem(USER_ID_KEY);
    if (!userId) {
      // The iOS Keychain survives an uninstall, and AsyncStorage does not: any token is a leftover.
      await deleteItemAsync(TOKEN_KEY);
      return null;
    }
    const token = await getItemAsync(TOKEN_KEY);
    return token ? { token, userId } : null;
  },
  async writeSession({ token, userId }) {
    // By default the token is copied to backups, and unreadable when iOS launches the app while locked.
    await setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(USER_ID_KEY, userId);
  },
  async deleteSession() {
    await Promise.all([AsyncStorage.removeItem(USER_ID_KEY), deleteItemAsync(TOKEN_KEY)]);
  },
};
