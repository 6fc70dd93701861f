import { yupResolver } from "@hookform/resolvers/yup";
import { listingInputSchema, NO_PHOTO_MESSAGE } from "@overfence/contract";
import { useForm, type UseFormReturn } from "react-hook-form";
import { array, object, type AnyObjectSchema } from "yup";
import type { ComposerValues } from "./composerValues";

export type ComposerForm = UseFormReturn<ComposerValues>;

const composerSchema: AnyObjectSchema = object({ photos: array().min(1, NO_PHOTO_MESSAGE) }).concat(
  listingInputSchema.pick(["title", "description", "category", "lookingFor"]),
);

export function useComposerForm(defaultValues: ComposerValues): ComposerForm {
  return useForm<ComposerValues>({ defaultValues, resolver: yupResolver(composerSchema) });
}

/** Changes fields as typing would: they become dirty, and are revalidated after a failed submit. */
export function setFormValues(form: ComposerForm, changes: Partial<ComposerValues>): void {
  for (const [fieldName, value] of Object.entries(changes)) {
    const name = fieldName as keyof ComposerValues;
    form.setValue(name, value, {
      shouldDirty: true,
      shouldValidate: form.getFieldState(name).invalid,
    });
  }
}

export function waitForFormChange(form: ComposerForm): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback() {
        unsubscribe();
        resolve();
      },
    });
  });
}
