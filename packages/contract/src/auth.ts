import { object, string, type InferType } from "yup";
import { userSchema } from "./accounts";
import { defineEndpoint } from "./endpoint";
import { normalizeDigits, okSchema } from "./fields";

export const EMAIL_CODE_LENGTH = 6;

const EMAIL_MESSAGE = "Enter an e-mail address like name@example.com.";
const CODE_MESSAGE = `Enter the ${EMAIL_CODE_LENGTH}-digit code from the e-mail.`;

export const emailSchema = string()
  .typeError(EMAIL_MESSAGE)
  .trim()
  .lowercase()
  .max(254, EMAIL_MESSAGE)
  .email(EMAIL_MESSAGE)
  .required(EMAIL_MESSAGE);

const emailCodeSchema = string()
  .typeError(CODE_MESSAGE)
  .transform((value: unknown) =>
    typeof value === "string" ? normalizeDigits(value).replace(/[\s-]/g, "") : value,
  )
  .length(EMAIL_CODE_LENGTH, CODE_MESSAGE)
  .matches(/^\d+$/, CODE_MESSAGE)
  .required(CODE_MESSAGE);

export const signInResultSchema = object({ token: string().required(), user: userSchema });
export type SignInResult = InferType<typeof signInResultSchema>;

export const requestEmailCodeEndpoint = defineEndpoint({
  method: "POST",
  url: "/auth/email-code",
  summary: "Send a sign-in code to an e-mail address",
  access: "public",
  bodySchema: object({ email: emailSchema }),
  responseSchema: okSchema,
});

export const verifyEmailCodeEndpoint = defineEndpoint({
  method: "POST",
  url: "/auth/verify",
  summary: "Exchange a sign-in code for a session token",
  access: "public",
  bodySchema: object({ email: emailSchema, code: emailCodeSchema }),
  responseSchema: signInResultSchema,
});

export const signOutEndpoint = defineEndpoint({
  method: "POST",
  url: "/auth/sign-out",
  summary: "End the session and close its sockets",
  access: "session",
  responseSchema: okSchema,
});
