import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Calls `listener` when the app enters or leaves the foreground. Returns a function that unsubscribes. */
export function subscribeToAppState(listener: (isActive: boolean) => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
  return () => subscription.remove();
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === "active");
}
