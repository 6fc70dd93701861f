import AsyncStorage from "@react-native-async-storage/async-storage";
import { atom, useStore } from "jotai";
import { useEffect } from "react";
import { composerTextsAtom, markOutboxFailed, outboxAtom } from "./chat";
import { sessionAtom } from "./session";

const unsentTextsAtom = atom((get) => ({
  outbox: get(outboxAtom),
  composerTexts: get(composerTextsAtom),
}));

function getStorageKey(userId: string): string {
  return `unsentTexts.${userId}`;
}

export function deleteUnsentTexts(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}

/** Keeps the account's typed and unacknowledged messages across restarts. */
export function useUnsentTextStorage(userId: string): void {
  const store = useStore();

  useEffect(() => {
    const isCurrentAccount = (): boolean => store.get(sessionAtom)?.userId === userId;
    void AsyncStorage.getItem(getStorageKey(userId)).then((json) => {
      if (!json || !isCurrentAccount()) return;
      const { outbox, composerTexts } = JSON.parse(json);
      store.set(outboxAtom, markOutboxFailed(outbox));
      store.set(composerTextsAtom, composerTexts);
    });
    return store.sub(unsentTextsAtom, () => {
      if (!isCurrentAccount()) return;
      void AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(store.get(unsentTextsAtom)));
    });
  }, [store, userId]);
}
