import { yupResolver } from "@hookform/resolvers/yup";
import {
  createReportEndpoint,
  REPORT_DETAIL_MAX_LENGTH,
  REPORT_REASONS,
  reportInputSchema,
} from "@overfence/contract";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { LISTING_ENDPOINTS } from "../../api/listings";
import { useApiMutation } from "../../api/queryHooks";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { CheckRow } from "../../components/CheckRow";
import { Column } from "../../components/Flex";
import { StackHeader } from "../../components/ScreenHeader";
import { ScrollScreen } from "../../components/ScrollScreen";
import { SubmitButton } from "../../components/SubmitButton";
import { FieldError, FormTextField } from "../../components/TextField";
import { showToast } from "../../components/toast";
import { useDiscardPrompt } from "../../hooks/useDiscardPrompt";
import type { ScreenProps } from "../../navigation/routes";
import { REASON_LABELS, TARGET_LABELS } from "./reportLabels";

export function ReportScreen({ route, navigation }: ScreenProps<"Report">): ReactNode {
  const { targetType, targetId, summary } = route.params;
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(reportInputSchema),
    defaultValues: { targetType, targetId, detail: "" },
  });
  const { field: reasonField, fieldState: reasonState } = useController({
    control,
    name: "reason",
  });
  const markSaved = useDiscardPrompt(formState.dirtyFields.detail === true);
  const report = useApiMutation(createReportEndpoint, { invalidates: LISTING_ENDPOINTS });

  function leaveScreen(): void {
    markSaved();
    showToast("Thank you. A moderator will take a look.");
    navigation.goBack();
  }

  const submitReport = handleSubmit((body) => report.mutate({ body }, { onSuccess: leaveScreen }));
  return (
    <ScrollScreen
      header={<StackHeader title={`Report ${TARGET_LABELS[targetType]}`} />}
      footer={<SubmitButton label="Send report" busy={report.isPending} onPress={submitReport} />}
    >
      <AppText variant="row" numberOfLines={3}>
        “{summary}”
      </AppText>
      <Card title="What's wrong?">
        <Column role="radiogroup" aria-label="Reason" gap={0}>
          {REPORT_REASONS.map((reason) => (
            <CheckRow
              key={reason}
              role="radio"
              label={REASON_LABELS[reason]}
              checked={reason === reasonField.value}
              onPress={() => reasonField.onChange(reason)}
            />
          ))}
        </Column>
        <FieldError message={reasonState.error?.message} />
      </Card>
      <FormTextField
        control={control}
        name="detail"
        label="Details"
        placeholder="Optional. They won't know who reported them."
        multiline
        characterLimit={REPORT_DETAIL_MAX_LENGTH}
      />
    </ScrollScreen>
  );
}
