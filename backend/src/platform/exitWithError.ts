import { ValidationError } from "yup";

/** Ends a command with one line per cause and no stack trace. */
export function exitWithError(error: unknown): never {
  console.error(
    ValidationError.isError(error) ? error.errors.join("\n") : (error as Error).message,
  );
  process.exit(1);
}
