/** An expected failure. `message` is shown to the user verbatim. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

/** The response for both a missing resource and one that the caller may not see. */
export class NotFoundError extends HttpError {
  constructor(resourceName: string) {
    super(404, "not_found", `That ${resourceName} isn't available.`);
  }
}
