import { errorResponseSchema } from "@overfence/contract";
import { isAxiosError, isCancel } from "axios";

export const OFFLINE_MESSAGE = "We can't reach Overfence. Check your connection and try again.";
const UNEXPECTED_ERROR_MESSAGE = "Something went wrong. Please try again.";

/** The app's one request error. Unlike an axios error it holds no token, so it is safe to cache. */
export class ApiRequestError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export function convertToApiRequestError(error: unknown): ApiRequestError {
  if (isCancel(error)) return new ApiRequestError("cancelled", "That took too long.");

  const responseBody: unknown = isAxiosError(error) ? error.response?.data : undefined;
  if (errorResponseSchema.required().isValidSync(responseBody, { strict: true })) {
    return new ApiRequestError(responseBody.code, responseBody.message, responseBody.field);
  }
  // Any other response comes from a proxy or a captive portal, so the server was not reached.
  return new ApiRequestError("offline", OFFLINE_MESSAGE);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiRequestError && error.code === code;
}

/** Returns text that is fit to show to the user. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiRequestError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
