import { expect } from "vitest";

// The traces of an internal error.
const UNREADABLE_PATTERN = /SQLITE|FST_|Error\b/;

/** Asserts that `body` is `{code, message, field?}` with a message that a user can read. */
export function expectErrorFormat(body, description = undefined) {
  const { field: _field, ...requiredFields } = body;
  expect(requiredFields, description).toEqual({
    code: expect.stringMatching(/^[a-z_]+$/),
    message: expect.stringMatching(/\w+ \w+/),
  });
  expect(body.message, description).not.toMatch(UNREADABLE_PATTERN);
}
