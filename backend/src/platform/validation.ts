import { ValidationError, type InferType, type Schema } from "yup";
import { HttpError } from "./httpError";

/** Casts `input` to `schema` without unknown fields, or throws a 400 for the first violation. */
export function validateInput<S extends Schema>(schema: S, input: unknown): InferType<S> {
  try {
    return schema.validateSync(input ?? {}, {
      abortEarly: true,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    if (ValidationError.isError(error) && error.path) {
      throw new HttpError(400, "invalid_request", error.message, error.path);
    }
    // yup throws a plain TypeError for some inputs, such as an object whose toString is null.
    throw new HttpError(400, "invalid_request", "We couldn't read that request.");
  }
}
