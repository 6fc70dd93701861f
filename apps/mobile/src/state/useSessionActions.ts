import type { SignInResult } from "@overfence/contract";
import { useStore } from "jotai";
import { RESET } from "jotai/utils";
import { useMemo } from "react";
import { deleteQueryCache } from "../api/queryCache";
import { useServices } from "../services/services";
import { composerTextsAtom, outboxAtom } from "./chat";
import { isOfflineAtom, openConnectionAtom } from "./connection";
import { discoverFiltersAtom } from "./discoverFilters";
import { isPasskeyOfferOpenAtom, isSavesPromptOpenAtom, newMatchAtom } from "./overlays";
import { saveOverridesAtom } from "./saveOverrides";
import { sessionAtom } from "./session";
import { themePreferenceAtom } from "./themePreference";

interface SessionActions {
  startSession(signInResult: SignInResult): Promise<void>;
  /** Removes the session and the account's cached data from the phone. Drafts stay. */
  endSession(): Promise<void>;
}

export type AtomStore = ReturnType<typeof useStore>;

function resetAccountState(store: AtomStore): void {
  store.set(composerTextsAtom, RESET);
  store.set(discoverFiltersAtom, RESET);
  store.set(isOfflineAtom, RESET);
  store.set(isPasskeyOfferOpenAtom, RESET);
  store.set(isSavesPromptOpenAtom, RESET);
  store.set(newMatchAtom, RESET);
  store.set(openConnectionAtom, RESET);
  store.set(outboxAtom, RESET);
  store.set(saveOverridesAtom, RESET);
}

export function useSessionActions(): SessionActions {
  const store = useStore();
  const { sessionStore, push } = useServices();

  return useMemo(
    () => ({
      async startSession({ token, user }) {
        const session = { token, userId: user.id };
        await sessionStore.writeSession(session);
        // Resetting here also discards what the previous account's late responses have set.
        resetAccountState(store);
        store.set(themePreferenceAtom, user.theme);
        store.set(sessionAtom, session);
      },
      async endSession() {
        const session = store.get(sessionAtom);
        if (!session) return;
        store.set(sessionAtom, null);
        await Promise.all([
          sessionStore.deleteSession(),
          deleteQueryCache(session.userId),
          push.clearNotifications(),
        ]);
      },
    }),
    [store, sessionStore, push],
  );
}
