import {
  listPasskeysEndpoint,
  registerPasskeyEndpoint,
  signInWithPasskeyEndpoint,
  startPasskeyRegistrationEndpoint,
  startPasskeySignInEndpoint,
} from "@overfence/contract";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { showToast } from "../components/toast";
import { useServices } from "../services/services";
import { useSessionActions } from "../state/useSessionActions";
import { useApiClient } from "./apiClient";
import { ApiRequestError } from "./apiRequestError";
import { invalidateEndpoints } from "./queryHooks";

function showPasskeyError(error: Error): void {
  const message =
    error instanceof ApiRequestError
      ? error.message
      : "That passkey didn't work. You can use an e-mail code instead.";
  showToast(message, "danger");
}

export function useAddPasskey(): UseMutationResult<void, Error, void> {
  const { sendRequest } = useApiClient();
  const { passkeys } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const { challengeId, options } = await sendRequest(startPasskeyRegistrationEndpoint);
      const credential = await passkeys.createCredential(options);
      if (!credential) return;
      await sendRequest(registerPasskeyEndpoint, {
        body: { challengeId, credential, name: passkeys.getDeviceName() },
      });
      invalidateEndpoints(queryClient, [listPasskeysEndpoint]);
      showToast("Passkey added.");
    },
    onError: showPasskeyError,
  });
}

export function usePasskeySignIn(): UseMutationResult<void, Error, void> {
  const { sendRequest } = useApiClient();
  const { passkeys } = useServices();
  const { startSession } = useSessionActions();
  return useMutation({
    async mutationFn() {
      const { challengeId, options } = await sendRequest(startPasskeySignInEndpoint);
      const credential = await passkeys.getCredential(options);
      if (!credential) return;
      await startSession(
        await sendRequest(signInWithPasskeyEndpoint, { body: { challengeId, credential } }),
      );
    },
    onError: showPasskeyError,
  });
}
