import { object, string, type InferType } from "yup";
import { signInResultSchema } from "./auth";
import { defineEndpoint } from "./endpoint";
import {
  createOpenObjectSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  okSchema,
  timestampSchema,
} from "./fields";

/** Options or a credential in WebAuthn's JSON form, which the WebAuthn libraries validate. */
const webAuthnJsonSchema = createOpenObjectSchema();

const passkeyChallengeSchema = object({ challengeId: idSchema, options: webAuthnJsonSchema });
const passkeyResponseSchema = object({ challengeId: idSchema, credential: webAuthnJsonSchema });
const passkeySchema = object({
  id: idSchema,
  name: string().required(),
  createdAt: timestampSchema,
});

export type Passkey = InferType<typeof passkeySchema>;

export const startPasskeyRegistrationEndpoint = defineEndpoint({
  method: "POST",
  url: "/auth/passkeys/registration-options",
  summary: "Create a challenge for registering a passkey",
  access: "authenticated",
  responseSchema: passkeyChallengeSchema,
});

export const registerPasskeyEndpoint = defineEndpoint({
  method: "POST",
  url: "/auth/passkeys",
  summary: "Verify and store a new passkey",
  access: "authenticated",
  bodySchema: passkeyResponseSchema.shape({
    name: createTextSchema({ label: "Name", maxLength: 60 }),
  }),
  responseSchema: passkeySchema,
});

export const startPasskeySignInEndpoint = defineEndpoint({
  method: "POST",
  url: "/auth/passkeys/sign-in-options",
  summary: "Create a challenge for signing in with a discoverable passkey",
  access: "public",
  responseSchema: passkeyChallengeSchema,
});

export const signInWithPasskeyEndpoint = defineEndpoint({
  method: "POST",
  url: "/auth/passkeys/sign-in",
  summary: "Exchange a signed challenge for a session token",
  access: "public",
  bodySchema: passkeyResponseSchema,
  responseSchema: signInResultSchema,
});

export const listPasskeysEndpoint = defineEndpoint({
  method: "GET",
  url: "/auth/passkeys",
  summary: "List the signed-in user's passkeys",
  access: "authenticated",
  responseSchema: createPageSchema(passkeySchema),
});

export const deletePasskeyEndpoint = defineEndpoint({
  method: "DELETE",
  url: "/auth/passkeys/:id",
  summary: "Remove one of the signed-in user's passkeys",
  access: "authenticated",
  responseSchema: okSchema,
});
