import { createStore, Provider } from "jotai";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { useServices } from "../services/services";
import { sessionAtom } from "./session";
import { readThemePreference, themePreferenceAtom } from "./themePreference";

/** Renders nothing until the theme and session are read, so the first frame has the right palette. */
export function StateProvider({ children }: PropsWithChildren): ReactNode {
  const { sessionStore, crashReporter } = useServices();
  const [store] = useState(createStore);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    async function loadState(): Promise<void> {
      store.set(themePreferenceAtom, await readThemePreference());
      store.set(sessionAtom, await sessionStore.readSession());
    }
    void loadState()
      .catch(crashReporter.reportError)
      .finally(() => setIsLoaded(true));
  }, [store, sessionStore, crashReporter]);

  return isLoaded ? <Provider store={store}>{children}</Provider> : null;
}
