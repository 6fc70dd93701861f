import { isIP } from "node:net";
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
const FINGERPRINTS_PATTERN = /^(?:(?:[\dA-F]{2}:){31}[\dA-F]{2}(?:\s*,\s*|$))+$/i;
const IOS_APP_ID_PATTERN = /^[A-Z\d]+\.[\w.-]+$/;
const LIST_SEPARATOR_PATTERN = /\s*,\s*/;
const NAMED_ADDRESS_RANGES = ["loopback", "linklocal", "uniquelocal"];

function createErrorMessage(expected: string): Message {
  return ({ path: name, originalValue }) =>
    `Invalid ${name}: expected ${expected}, received "${originalValue}"`;
}

function createUrlSchema(protocols: string[]): StringSchema {
  // The message omits the value, which may contain a password.
  const message: Message = ({ path: name }) =>
    `Invalid ${name}: expected a URL with a host and protocol ${protocols.join(" or ")}`;
  return string().test("url", message, (value) => {
    if (value === undefined) return true;
    const url = URL.parse(value);
    return url !== null && url.hostname !== "" && protocols.includes(url.protocol);
  });
}

/** Stricter than Fastify, which reads the hop count "1" as the address 0.0.0.1. */
function isAddressRange(range: string): boolean {
  if (NAMED_ADDRESS_RANGES.includes(range)) return true;
  const [, address = "", prefixLength = "1"] = range.match(/^([^/]+)(?:\/([1-9]\d*))?$/) ?? [];
  const ipVersion = isIP(address);
  return ipVersion !== 0 && Number(prefixLength) <= (ipVersion === 4 ? 32 : 128);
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
  TRUST_PROXY: string()
    .default("loopback")
    .test(
      "addressRanges",
      createErrorMessage(
        `a list of IP addresses, CIDR ranges or ${NAMED_ADDRESS_RANGES.join(", ")}`,
      ),
      (value) => value.split(LIST_SEPARATOR_PATTERN).every(isAddressRange),
    ),
  LOG_LEVEL: string()
    .oneOf(LOG_LEVELS, createErrorMessage(`one of ${LOG_LEVELS.join(", ")}`))
    .default("info"),
  MODEL_DIR: string(),
  MODEL_BASE_URL: createUrlSchema(["https:", "http:"]).default("https://raw.githubusercontent.com"),
  OLLAMA_URL: createUrlSchema(["http:", "https:"]).default("http://127.0.0.1:11434"),
  OLLAMA_MODEL: string(),
  IOS_APP_ID: string().matches(IOS_APP_ID_PATTERN, {
    message: createErrorMessage("TEAM_ID.BUNDLE_ID, such as A1B2C3D4E5.app.overfence"),
  }),
  ANDROID_PACKAGE_NAME: string().default("app.overfence"),
  ANDROID_CERT_FINGERPRINTS: string()
    .uppercase()
    .matches(FINGERPRINTS_PATTERN, {
      message: createErrorMessage("comma-separated SHA-256 fingerprints such as AB:CD:…"),
    }),
});

export const VARIABLE_NAMES = Object.keys(environmentSchema.fields);

type Variables = InferType<typeof environmentSchema>;

function createPasskeyConfig(variables: Variables): PasskeyConfig {
  const publicUrl = new URL(variables.PUBLIC_URL);
  const androidFingerprints =
    variables.ANDROID_CERT_FINGERPRINTS?.split(LIST_SEPARATOR_PATTERN).filter(Boolean) ?? [];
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
  const entries = VARIABLE_NAMES.map((name) => [name, environment[name]?.trim() || undefined]);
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
