import path from "node:path";
import { number, object, string, type InferType, type Message, type StringSchema } from "yup";

export interface Config {
  port: number;
  host: string;
  /** Has no trailing slash. */
  publicUrl: string;
  dataDirectory: string;
  modelDirectory: string;
  /** Model files are downloaded from `${modelBaseUrl}/REPOSITORY/COMMIT/PATH`. */
  modelBaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  contactEmail: string;
  currency: string;
  trustProxy: string;
  logLevel: string;
  ollama: { url: string; model: string } | undefined;
  passkeys: PasskeyConfig;
}

export interface PasskeyConfig {
  relyingPartyId: string;
  origins: string[];
  iosAppId: string | undefined;
  androidPackageName: string;
  androidFingerprints: string[];
}

const SENDER_PATTERN = /^(?:[^<>]*<)?([^\s<>@]+@[^\s<>@]+)>?$/;
const FINGERPRINTS_PATTERN = /^(?:(?:[\dA-F]{2}:){31}[\dA-F]{2}(?:,|$))+$/i;

function createErrorMessage(expected: string): Message {
  return ({ path: name, originalValue }) =>
    `Invalid ${name}: expected ${expected}, received "${originalValue}"`;
}

function createUrlSchema(protocols: string[]): StringSchema {
  // The message omits the value, which may contain a password.
  const message: Message = ({ path: name }) =>
    `Invalid ${name}: expected a URL with protocol ${protocols.join(" or ")}`;
  return string().test(
    "url",
    message,
    (value) => value === undefined || protocols.includes(URL.parse(value)?.protocol ?? ""),
  );
}

const MISSING_MESSAGE = "Missing environment variable ${path}";
const PORT_MESSAGE = createErrorMessage("an integer from 1 to 65535");
const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"];

const environmentSchema = object({
  PORT: number()
    .typeError(PORT_MESSAGE)
    .integer(PORT_MESSAGE)
    .min(1, PORT_MESSAGE)
    .max(65535, PORT_MESSAGE)
    .required(MISSING_MESSAGE),
  HOST: string().required(MISSING_MESSAGE),
  PUBLIC_URL: createUrlSchema(["https:", "http:"]).required(MISSING_MESSAGE),
  DATA_DIR: string().required(MISSING_MESSAGE),
  SMTP_URL: createUrlSchema(["smtp:", "smtps:"]).required(MISSING_MESSAGE),
  MAIL_FROM: string()
    .matches(SENDER_PATTERN, { message: createErrorMessage("an e-mail address") })
    .required(MISSING_MESSAGE),
  CONTACT_EMAIL: string().email(createErrorMessage("an e-mail address")),
  CURRENCY: string()
    .uppercase()
    .oneOf(Intl.supportedValuesOf("currency"), createErrorMessage("an ISO 4217 code"))
    .default("USD"),
  TRUST_PROXY: string().default("loopback"),
  LOG_LEVEL: string()
    .oneOf(LOG_LEVELS, createErrorMessage(`one of ${LOG_LEVELS.join(", ")}`))
    .default("info"),
  MODEL_DIR: string(),
  MODEL_BASE_URL: createUrlSchema(["https:", "http:"]).default("https://raw.githubusercontent.com"),
  OLLAMA_URL: createUrlSchema(["http:", "https:"]).default("http://127.0.0.1:11434"),
  OLLAMA_MODEL: string(),
  IOS_APP_ID: string(),
  ANDROID_PACKAGE_NAME: string().default("app.overfence"),
  ANDROID_CERT_FINGERPRINTS: string()
    .uppercase()
    .matches(FINGERPRINTS_PATTERN, {
      message: createErrorMessage("comma-separated SHA-256 fingerprints such as AB:CD:…"),
    }),
});

type Variables = InferType<typeof environmentSchema>;

function createPasskeyConfig(variables: Variables): PasskeyConfig {
  const publicUrl = new URL(variables.PUBLIC_URL);
  const androidFingerprints = variables.ANDROID_CERT_FINGERPRINTS?.split(",").filter(Boolean) ?? [];
  const androidOrigins = androidFingerprints.map((fingerprint) => {
    const digest = Buffer.from(fingerprint.replaceAll(":", ""), "hex");
    return `android:apk-key-hash:${digest.toString("base64url")}`;
  });
  return {
    relyingPartyId: publicUrl.hostname,
    origins: [publicUrl.origin, ...androidOrigins],
    iosAppId: variables.IOS_APP_ID,
    androidPackageName: variables.ANDROID_PACKAGE_NAME,
    androidFingerprints,
  };
}

/** Throws a ValidationError that names every missing or invalid variable. Empty means unset. */
export function loadConfig(environment: Record<string, string | undefined>): Config {
  const entries = Object.keys(environmentSchema.fields).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const variables = environmentSchema.validateSync(Object.fromEntries(entries), {
    abortEarly: false,
  });
  const dataDirectory = path.resolve(variables.DATA_DIR);

  return {
    port: variables.PORT,
    host: variables.HOST,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ""),
    dataDirectory,
    modelDirectory: path.resolve(variables.MODEL_DIR ?? path.join(dataDirectory, "models")),
    modelBaseUrl: variables.MODEL_BASE_URL.replace(/\/+$/, ""),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    contactEmail: variables.CONTACT_EMAIL ?? variables.MAIL_FROM.replace(SENDER_PATTERN, "$1"),
    currency: variables.CURRENCY,
    trustProxy: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    ollama: variables.OLLAMA_MODEL
      ? { url: variables.OLLAMA_URL, model: variables.OLLAMA_MODEL }
      : undefined,
    passkeys: createPasskeyConfig(variables),
  };
}
