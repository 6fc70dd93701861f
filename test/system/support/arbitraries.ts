import fc from "fast-check";
import { createPhotoForm } from "../../server";

const EDGE_CASE_TEXTS = [
  ...["", " ", "\0", "\n", "%", "*", '"', "'", "\\", "a OR b", "NEAR(", "😀", "İ", "\u202e"],
  ...["0", "-1", "1.5", "1e999", "NaN", "0x10", "9".repeat(30), "null", "true", "[]", "{}"],
  ...["__proto__", "constructor", "${path}", "2027-02-30T25:61:00Z", "9999-12-31T23:59:59-23:59"],
  "x".repeat(3000),
];
const EDGE_CASE_VALUES = [null, [], [[]], [null], {}, { toString: null }, 1e308, 2 ** 53, "\ud800"];

const textArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_CASE_TEXTS),
  fc.string({ unit: "binary" }),
  fc.json().map((json) => Buffer.from(json).toString("base64url")),
);

export const valueArbitrary = fc.oneof(
  textArbitrary,
  fc.constantFrom(...EDGE_CASE_VALUES),
  fc.constant(undefined),
  fc.integer({ min: -200, max: 200 }),
  fc.array(textArbitrary, { maxLength: 3 }),
  fc.jsonValue(),
);

/** Generates one or two fields of `schema`, so that the rest of an input stays valid. */
export function createFieldsArbitrary(schema, fieldValueArbitrary) {
  const fieldNameArbitrary = fc.constantFrom(...Object.keys(schema?.fields ?? {}), "unknownField");
  return fc
    .array(fc.tuple(fieldNameArbitrary, fieldValueArbitrary), { minLength: 1, maxLength: 2 })
    .map(Object.fromEntries);
}

function createPhotoFormArbitrary(schema, photoBytes) {
  const bytesArbitrary = fc.oneof(
    fc.constant(photoBytes),
    fc.nat(photoBytes.length).map((byteCount) => photoBytes.subarray(0, byteCount)),
    fc.uint8Array(),
  );
  return fc
    .tuple(bytesArbitrary, createFieldsArbitrary(schema, textArbitrary))
    .map(([bytes, fields]) => createPhotoForm(bytes, fields));
}

/** Set FUZZ_SEED to explore other inputs. */
export function generateSamples(arbitrary, sampleCount) {
  const seed = Number(process.env.FUZZ_SEED ?? 1);
  return fc.sample(fc.noBias(arbitrary), { seed, numRuns: sampleCount });
}

function countFields(schema) {
  return Object.keys(schema?.fields ?? {}).length;
}

/** Each mutation replaces an input's `id` or `body`, or some of its query's or body's fields. */
export function generateMutations(endpoint, photoBytes) {
  const { url, method, querySchema, bodySchema, multipartSchema } = endpoint;
  const sampleGroups = [
    ["id", textArbitrary, url.includes(":") ? 40 : 0],
    ["body", valueArbitrary, method === "GET" ? 0 : 4],
    ["body", createPhotoFormArbitrary(multipartSchema, photoBytes), multipartSchema ? 40 : 0],
    [
      "queryFields",
      createFieldsArbitrary(querySchema, textArbitrary),
      30 * countFields(querySchema) + 1,
    ],
    ["bodyFields", createFieldsArbitrary(bodySchema, valueArbitrary), 15 * countFields(bodySchema)],
  ];
  return sampleGroups.flatMap(([part, arbitrary, sampleCount]) =>
    generateSamples(arbitrary, sampleCount).map((sample) => ({ [part]: sample })),
  );
}

export function applyMutation(input, { queryFields, bodyFields, ...replacements }) {
  return {
    id: input.id,
    query: { ...input.query, ...queryFields },
    body: bodyFields ? { ...input.body, ...bodyFields } : input.body,
    ...replacements,
  };
}
