import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useCurrentUser } from "../../api/accounts";
import { Card } from "../../components/Card";
import { StackHeader } from "../../components/ScreenHeader";
import { ScrollScreen } from "../../components/ScrollScreen";
import { SubmitButton } from "../../components/SubmitButton";
import { IdentityFields, useIsAvatarUploading } from "./IdentityFields";
import { identityFormSchema } from "./profileForms";
import { useProfileEditor } from "./useProfileEditor";

export function EditProfileScreen(): ReactNode {
  const { displayName, avatarUrl } = useCurrentUser();
  const form = useForm({
    resolver: yupResolver(identityFormSchema),
    defaultValues: { displayName: displayName ?? "", avatarUrl },
  });
  const { isSaving, saveChanges } = useProfileEditor(form.formState.isDirty);
  const isAvatarUploading = useIsAvatarUploading();

  return (
    <ScrollScreen
      header={<StackHeader title="Edit profile" />}
      footer={
        <SubmitButton
          label="Save changes"
          busy={isSaving || isAvatarUploading}
          onPress={form.handleSubmit(saveChanges)}
        />
      }
    >
      <FormProvider {...form}>
        <Card>
          <IdentityFields />
        </Card>
      </FormProvider>
    </ScrollScreen>
  );
}
