import {
  CATEGORIES,
  DESCRIPTION_MAX_LENGTH,
  LOOKING_FOR_MAX_LENGTH,
  TITLE_MAX_LENGTH,
  type Category,
} from "@overfence/contract";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { AppText } from "../../components/AppText";
import { CategorySquare } from "../../components/CategorySquare";
import { Chip, ChipRow } from "../../components/Chip";
import { Column, Row } from "../../components/Flex";
import { Tag } from "../../components/Tag";
import { FieldError, FormTextField } from "../../components/TextField";
import { CONDITION_LABELS } from "../../format/listings";
import { isFieldDrafted } from "./assistant/draftedFields";
import type { ComposerValues, DraftableFields } from "./composerValues";
import type { ComposerForm } from "./useComposerForm";

const DESCRIPTION_SUGGESTIONS: Record<Category, string> = {
  furniture: "measurements, material, any marks",
  electronics: "brand, model, whether it works",
  sports: "size, brand, any wear",
  music: "brand, how it plays, what comes with it",
  clothing: "size, brand, any flaws",
  home: "size, brand, any chips or marks",
  handmade: "materials, size, how you made it",
  tools: "brand, whether it works, what comes with it",
  skills: "when you're free, where, and who it suits",
  other: "size, age, anything missing",
};

function DraftedTag({
  form,
  name,
}: {
  form: ComposerForm;
  name: keyof DraftableFields;
}): ReactNode {
  const isDrafted = useWatch({
    control: form.control,
    compute: (values: ComposerValues) => isFieldDrafted(values, name),
  });
  return isDrafted ? <Tag tone="purple" icon="sparkles" label="Drafted" /> : null;
}

export function DetailFields({ form }: { form: ComposerForm }): ReactNode {
  const { control } = form;
  const type = useWatch({ control, name: "type" });
  const { field: category, fieldState: categoryState } = useController({
    control,
    name: "category",
  });
  const { field: condition } = useController({ control, name: "condition" });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What are you offering?"
        characterLimit={TITLE_MAX_LENGTH}
        labelAccessory={<DraftedTag form={form} name="title" />}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("description")}
      />
      <Column gap={0}>
        <FormTextField
          control={control}
          name="description"
          label="Description"
          multiline
          characterLimit={DESCRIPTION_MAX_LENGTH}
          labelAccessory={<DraftedTag form={form} name="description" />}
        />
        {category.value && (
          <AppText variant="meta">Worth adding: {DESCRIPTION_SUGGESTIONS[category.value]}.</AppText>
        )}
      </Column>
      <Column>
        <Row justify="space-between">
          <AppText variant="row">Category</AppText>
          <DraftedTag form={form} name="category" />
        </Row>
        <Row role="radiogroup" aria-label="Category" gap={0} wrap style={{ rowGap: 6 }}>
          {CATEGORIES.map((option) => (
            <CategorySquare
              key={option}
              category={option}
              selected={option === category.value}
              onPress={() => category.onChange(option)}
              style={{ minWidth: "20%" }}
            />
          ))}
        </Row>
        <FieldError message={categoryState.error?.message} />
      </Column>
      {type === "item" && (
        <Column gap={2}>
          <Row justify="space-between">
            <AppText variant="row">Condition</AppText>
            <DraftedTag form={form} name="condition" />
          </Row>
          <ChipRow label="Condition">
            {Object.entries(CONDITION_LABELS).map(([option, label]) => (
              <Chip
                key={option}
                label={label}
                selected={option === condition.value}
                onPress={() => condition.onChange(option === condition.value ? "n/a" : option)}
              />
            ))}
          </ChipRow>
        </Column>
      )}
      <FormTextField
        control={control}
        name="lookingFor"
        label="Looking for"
        placeholder="Optional: what you'd like in return"
        characterLimit={LOOKING_FOR_MAX_LENGTH}
      />
    </>
  );
}
