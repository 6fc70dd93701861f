import { expect } from "vitest";

const MAX_MESSAGE_LENGTH = 200;
// The traces of a validator's default text, a stringified value or an internal error.
const UNREADABLE_PATTERN = /`|\[object|undefined|NaN|SQLITE|FST_|Error\b|\$\{/;

/** Asserts that `body` is `{code, message, field?}` with a message that a user can read. */
export function expectErrorFormat(body, description = undefined) {
  const { field: _field, ...requiredFields } = body;
  expect(requiredFields, description).toEqual({
    code: expect.stringMatching(/^[a-z_]+$/),
    message: expect.stringMatching(/\w+ \w+/),
  });
  expect(body.message, description).not.toMatch(UNREADABLE_PATTERN);
  expect(body.message.length, description).toBeLessThanOrEqual(MAX_MESSAGE_LENGTH);
}
