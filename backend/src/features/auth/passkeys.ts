import type { Passkey, SignInResult } from "@overfence/contract";
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
} from "@simplewebauthn/server";
import type { AppContext } from "../../context";
import { HttpError } from "../../platform/httpError";
import { getProfile } from "../accounts/profile";
import { findUserStatus } from "../accounts/users";
import {
  consumeChallenge,
  findCredential,
  insertChallenge,
  insertPasskey,
  listCredentialIds,
  updateSignatureCounter,
} from "./passkeyRepository";
import { createSession } from "./sessions";

interface PasskeyChallenge {
  challengeId: string;
  options: { challenge: string };
}

interface ChallengeResponse {
  challengeId: string;
  credential: object;
  name?: string;
}

interface VerificationOptions {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
}

function throwInvalidPasskeyError(): never {
  throw new HttpError(
    400,
    "invalid_passkey",
    "That passkey didn't work. Try again, or use an e-mail code.",
  );
}

function storeChallenge(
  { database }: AppContext,
  options: PasskeyChallenge["options"],
  userId: string | null,
): PasskeyChallenge {
  const challengeId = database.runTransaction((transaction) =>
    insertChallenge(transaction, options.challenge, userId),
  );
  return { challengeId, options };
}

function consumeVerificationOptions(
  { database, config }: AppContext,
  challengeId: string,
  userId: string | null,
): VerificationOptions {
  const challenge = database.runTransaction((transaction) =>
    consumeChallenge(transaction, challengeId, userId),
  );
  if (!challenge) throwInvalidPasskeyError();
  return {
    expectedChallenge: challenge,
    expectedOrigin: config.passkeys.origins,
    expectedRPID: config.passkeys.relyingPartyId,
  };
}

export async function startPasskeyRegistration(
  context: AppContext,
  userId: string,
): Promise<PasskeyChallenge> {
  const { email, displayName } = getProfile(context.database, userId);
  const options = await generateRegistrationOptions({
    rpName: "Overfence",
    rpID: context.config.passkeys.relyingPartyId,
    userID: new TextEncoder().encode(userId),
    userName: email,
    userDisplayName: displayName ?? email,
    excludeCredentials: listCredentialIds(context.database, userId).map((id) => ({ id })),
    // A discoverable credential allows sign-in without an e-mail address.
    authenticatorSelection: { residentKey: "required", userVerification: "required" },
  });
  return storeChallenge(context, options, userId);
}

export async function registerPasskey(
  context: AppContext,
  userId: string,
  input: ChallengeResponse,
): Promise<Passkey> {
  const { registrationInfo } = await verifyRegistrationResponse({
    ...consumeVerificationOptions(context, input.challengeId, userId),
    response: input.credential as RegistrationResponseJSON,
  }).catch(throwInvalidPasskeyError);
  if (!registrationInfo) throwInvalidPasskeyError();

  return context.database.runTransaction((transaction) => {
    const isDuplicate = findCredential(transaction, registrationInfo.credential.id) !== undefined;
    // The account may have been deleted during the asynchronous verification.
    if (isDuplicate || findUserStatus(transaction, userId) !== "active") throwInvalidPasskeyError();
    return insertPasskey(transaction, userId, input.name || "Passkey", registrationInfo.credential);
  });
}

export async function startPasskeySignIn(context: AppContext): Promise<PasskeyChallenge> {
  const options = await generateAuthenticationOptions({
    rpID: context.config.passkeys.relyingPartyId,
    userVerification: "required",
  });
  return storeChallenge(context, options, null);
}

export async function signInWithPasskey(
  context: AppContext,
  input: ChallengeResponse,
): Promise<SignInResult> {
  const response = input.credential as AuthenticationResponseJSON;
  const verificationOptions = consumeVerificationOptions(context, input.challengeId, null);
  const credential =
    typeof response.id === "string" && findCredential(context.database, response.id);
  if (!credential) throwInvalidPasskeyError();

  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...verificationOptions,
    response,
    credential,
  }).catch(throwInvalidPasskeyError);
  if (!verified) throwInvalidPasskeyError();

  return context.database.runTransaction((transaction) => {
    if (!updateSignatureCounter(transaction, credential.id, authenticationInfo.newCounter)) {
      throwInvalidPasskeyError();
    }
    return createSession(transaction, credential.userId, context.config.currency);
  });
}
