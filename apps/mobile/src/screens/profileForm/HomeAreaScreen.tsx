import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { getHomeArea, useCurrentUser } from "../../api/accounts";
import { Card } from "../../components/Card";
import { StackHeader } from "../../components/ScreenHeader";
import { ScrollScreen } from "../../components/ScrollScreen";
import { SubmitButton } from "../../components/SubmitButton";
import { HomeAreaField } from "./HomeAreaField";
import { homeAreaFormSchema, type HomeAreaValues } from "./profileForms";
import { RadiusField } from "./RadiusField";
import { useProfileEditor } from "./useProfileEditor";

export function HomeAreaScreen(): ReactNode {
  const user = useCurrentUser();
  const form = useForm<HomeAreaValues>({
    resolver: yupResolver(homeAreaFormSchema),
    defaultValues: { area: getHomeArea(user) ?? undefined, radiusKm: user.radiusKm },
  });
  const { isSaving, saveChanges } = useProfileEditor(form.formState.isDirty);
  const submitArea = form.handleSubmit(({ area, radiusKm }) => saveChanges({ ...area, radiusKm }));

  return (
    <ScrollScreen
      header={<StackHeader title="Area and radius" />}
      footer={<SubmitButton label="Save changes" busy={isSaving} onPress={submitArea} />}
    >
      <FormProvider {...form}>
        <Card title="How far will you go?">
          <RadiusField />
        </Card>
        <Card title="Home area">
          <HomeAreaField />
        </Card>
      </FormProvider>
    </ScrollScreen>
  );
}
