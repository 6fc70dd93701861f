import { HINT_MAX_LENGTH, TITLE_MAX_LENGTH } from "@overfence/contract";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { getErrorMessage, hasErrorCode } from "../../../api/apiRequestError";
import { AppText } from "../../../components/AppText";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { Chip, ChipRow } from "../../../components/Chip";
import { Column, Row } from "../../../components/Flex";
import { IconButton } from "../../../components/IconButton";
import { FormTextField } from "../../../components/TextField";
import { RADII } from "../../../theme/tokens";
import { useTheme } from "../../../theme/useTheme";
import type { ComposerValues } from "../composerValues";
import { setFormValues, type ComposerForm } from "../useComposerForm";
import { isFieldEdited } from "./draftedFields";
import { useDraftAssistant } from "./useDraftAssistant";

const HINT_PLACEHOLDERS = {
  item: "Optional hint: brand, size, flaws",
  skill: "Hint: what do you offer?",
};
/** The failures that naming the item can resolve. */
const RECOVERABLE_ERROR_CODES = ["unclear", "prohibited", "draft_unavailable"];

export function DraftBanner({ form }: { form: ComposerForm }): ReactNode {
  const { control } = form;
  const { colors } = useTheme();
  const { state, hasCoverFile, requestDraft, undoDraft } = useDraftAssistant(form);
  const [type, draftedFields, itemName] = useWatch({
    control,
    name: ["type", "draftedFields", "itemName"],
  });
  const isTitleEdited = useWatch({
    control,
    compute: (values: ComposerValues) => isFieldEdited(values, "title"),
  });
  const [isNameFieldOpen, setIsNameFieldOpen] = useState(false);
  const needsItemName =
    state.status === "failed" &&
    RECOVERABLE_ERROR_CODES.some((code) => hasErrorCode(state.error, code));
  // Once shown, the field stays, also while its text is cleared and retyped.
  if (!isNameFieldOpen && (needsItemName || itemName !== "")) setIsNameFieldOpen(true);
  const isPending = state.status === "pending";

  function submitDraftRequest(): void {
    Keyboard.dismiss();
    void requestDraft();
  }

  function redraftAs(alternative: string): void {
    setFormValues(form, { itemName: alternative });
    submitDraftRequest();
  }

  return (
    <Column
      gap={10}
      style={{ padding: 12, borderRadius: RADII.card, backgroundColor: colors.primaryTint }}
    >
      <AppText variant="row" color="primary">
        {hasCoverFile ? "Let AI write it. You check it." : "Add a photo, and AI writes the rest."}
      </AppText>
      <FormTextField
        control={control}
        name="hint"
        label="Hint"
        hideLabel
        placeholder={HINT_PLACEHOLDERS[type]}
        maxLength={HINT_MAX_LENGTH}
      />
      <Row>
        <Button
          compact
          grow
          icon="sparkles"
          label={isPending ? "Drafting…" : "Draft with AI"}
          busy={isPending}
          disabled={!hasCoverFile}
          onPress={submitDraftRequest}
        />
        {draftedFields !== null && !isPending && (
          <Button
            variant="outlined"
            compact
            icon="arrow-undo"
            text="Undo"
            label="Undo draft"
            onPress={undoDraft}
          />
        )}
      </Row>
      {state.status === "failed" && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title="Couldn't draft — write it yourself"
          text={getErrorMessage(state.error)}
        />
      )}
      {state.status === "drafted" && !isTitleEdited && (
        <Column gap={2}>
          <AppText variant="row">Not {state.draft.subject ?? "right"}?</AppText>
          <ChipRow>
            {state.draft.alternatives.map((alternative) => (
              <Chip key={alternative} label={alternative} onPress={() => redraftAs(alternative)} />
            ))}
            <Chip label="Something else" onPress={() => setIsNameFieldOpen(true)} />
          </ChipRow>
        </Column>
      )}
      {isNameFieldOpen && !isTitleEdited && (
        <FormTextField
          control={control}
          name="itemName"
          label="What is it?"
          placeholder="A word or two"
          maxLength={TITLE_MAX_LENGTH}
          returnKeyType="go"
          onSubmitEditing={submitDraftRequest}
          trailing={
            <IconButton
              icon="arrow-forward-circle"
              color="primary"
              label="Redraft"
              onPress={submitDraftRequest}
            />
          }
        />
      )}
    </Column>
  );
}
