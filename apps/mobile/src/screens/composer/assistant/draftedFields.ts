import type { GeneratedDraft } from "@overfence/contract";
import { EMPTY_FIELDS, type ComposerValues, type DraftableFields } from "../composerValues";

type FieldName = keyof DraftableFields;

const FIELD_NAMES = Object.keys(EMPTY_FIELDS) as FieldName[];

function pickFields(source: DraftableFields, fieldNames: FieldName[]): Partial<DraftableFields> {
  return Object.fromEntries(fieldNames.map((name) => [name, source[name]]));
}

function isFieldEmpty(values: ComposerValues, name: FieldName): boolean {
  return (values[name]?.trim() ?? null) === EMPTY_FIELDS[name];
}

export function isFieldDrafted(values: ComposerValues, name: FieldName): boolean {
  return !isFieldEmpty(values, name) && values[name] === values.draftedFields?.[name];
}

export function isFieldEdited(values: ComposerValues, name: FieldName): boolean {
  return !isFieldEmpty(values, name) && !isFieldDrafted(values, name);
}

/** Returns the changes that fill every field that the user has not edited. */
export function applyGeneratedDraft(
  values: ComposerValues,
  draft: GeneratedDraft,
): Partial<ComposerValues> {
  const fieldNames = FIELD_NAMES.filter((name) => !isFieldEdited(values, name));
  const draftedFields = pickFields(draft, fieldNames);
  const fillsAnyField = fieldNames.some((name) => draft[name] !== EMPTY_FIELDS[name]);
  // A hint such as "guitar lessons" describes a skill, which stays active after a trade.
  const type = draftedFields.category === "skills" ? "skill" : values.type;
  return {
    ...draftedFields,
    type,
    draftedFields: fillsAnyField ? draftedFields : values.draftedFields,
  };
}

/** Returns the changes that empty every drafted field. Fields edited since then keep their text. */
export function undoGeneratedDraft(values: ComposerValues): Partial<ComposerValues> {
  const fieldNames = FIELD_NAMES.filter((name) => isFieldDrafted(values, name));
  return { ...pickFields(EMPTY_FIELDS, fieldNames), draftedFields: null, itemName: "" };
}
