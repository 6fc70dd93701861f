import { getCurrentUserEndpoint, type User } from "@overfence/contract";
import { focusManager } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useStore } from "jotai";
import { useEffect, useState, type ReactNode } from "react";
import { useServices } from "../services/services";
import type { Session } from "../services/sessionStore";
import { isOfflineAtom } from "../state/connection";
import { sessionAtom } from "../state/session";
import { subscribeToAppState } from "../state/useIsAppActive";
import { useSessionActions } from "../state/useSessionActions";
import { ApiClientContext, createApiClient } from "./apiClient";
import type { ApiRequestError } from "./apiRequestError";
import { createPersistOptions, createQueryClient } from "./queryCache";
import { getQueryKey } from "./queryHooks";

interface ApiProviderProps {
  session: Session | null;
  children: ReactNode;
}

/** Owns the HTTP client and the query cache of one session. Remount it, by `key`, for another. */
export function ApiProvider({ session, children }: ApiProviderProps): ReactNode {
  const store = useStore();
  const { apiBaseUrl } = useServices();
  const { endSession } = useSessionActions();
  const [queryClient] = useState(createQueryClient);

  function isSessionCurrent(): boolean {
    return session !== null && store.get(sessionAtom)?.token === session.token;
  }

  function handleSettledRequest(error?: ApiRequestError): void {
    if (!isSessionCurrent()) return;
    store.set(isOfflineAtom, error?.code === "offline");
    if (error?.code === "unauthorized") void endSession();
    if (error?.code === "suspended") {
      queryClient.setQueryData<User>(
        getQueryKey(getCurrentUserEndpoint),
        (user) => user && { ...user, status: "suspended" },
      );
    }
  }

  const [persistOptions] = useState(() =>
    createPersistOptions(session?.userId ?? "visitor", isSessionCurrent),
  );
  const [apiClient] = useState(() =>
    createApiClient({
      baseUrl: apiBaseUrl,
      token: session?.token,
      isOffline: () => store.get(isOfflineAtom),
      onSettled: handleSettledRequest,
    }),
  );

  // TanStack Query listens only to the browser's focus events.
  useEffect(() => subscribeToAppState((isActive) => focusManager.setFocused(isActive)), []);

  return (
    <ApiClientContext value={apiClient}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </ApiClientContext>
  );
}
