import {
  deleteAccountEndpoint,
  getCurrentUserEndpoint,
  signOutEndpoint,
  updateProfileEndpoint,
  type Area,
  type ProfileChanges,
  type User,
} from "@overfence/contract";
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { createContext, use } from "react";
import { showErrorToast, showToast } from "../components/toast";
import { useServices } from "../services/services";
import { useSessionActions } from "../state/useSessionActions";
import { deleteUnsentTexts } from "../state/useUnsentTextStorage";
import { useApiClient } from "./apiClient";
import { PERSISTED_QUERY } from "./queryCache";
import { getQueryKey, useApiMutation, useApiQuery, type ApiMutation } from "./queryHooks";

export const CurrentUserContext = createContext<User | null>(null);

export function useCurrentUserQuery(): UseQueryResult<User> {
  return useApiQuery(getCurrentUserEndpoint, {}, PERSISTED_QUERY);
}

export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error("useCurrentUser requires an ancestor CurrentUserContext");
  return user;
}

/** Returns null until Profile Setup is complete. */
export function getHomeArea({ lat, lng, areaLabel }: User): Area | null {
  return lat === null || lng === null || areaLabel === null ? null : { lat, lng, areaLabel };
}

export function useUpdateProfile(
  onError: (error: Error) => void = showErrorToast,
): UseMutationResult<User, Error, ProfileChanges> {
  const { sendRequest } = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations in one scope run in order, so the last response has every change.
    scope: { id: "profile" },
    mutationFn: (body: ProfileChanges) => sendRequest(updateProfileEndpoint, { body }),
    onError,
    async onSuccess(user) {
      const queryKey = getQueryKey(getCurrentUserEndpoint);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, user);
    },
  });
}

export function useSignOut(): () => void {
  const { sendRequest } = useApiClient();
  const { endSession } = useSessionActions();
  // The phone signs out even when the request fails; the server's session then expires unused.
  return () => void Promise.allSettled([sendRequest(signOutEndpoint), endSession()]);
}

export function useDeleteAccount(): ApiMutation<typeof deleteAccountEndpoint> {
  const { id: userId } = useCurrentUser();
  const { draftStore } = useServices();
  const { endSession } = useSessionActions();
  return useApiMutation(deleteAccountEndpoint, {
    async onSuccess() {
      await Promise.all([
        endSession(),
        draftStore.deleteUserDrafts(userId),
        deleteUnsentTexts(userId),
      ]);
      showToast("Your account has been deleted.");
    },
  });
}
