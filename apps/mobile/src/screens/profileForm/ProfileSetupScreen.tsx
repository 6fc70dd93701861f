import { yupResolver } from "@hookform/resolvers/yup";
import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { FormProvider, useController, useForm } from "react-hook-form";
import { getHomeArea, useCurrentUser, useSignOut, useUpdateProfile } from "../../api/accounts";
import { Card, SectionTitle } from "../../components/Card";
import { CheckRow } from "../../components/CheckRow";
import { IconButton } from "../../components/IconButton";
import { PolicyLinks } from "../../components/PolicyLinks";
import { PageHeader } from "../../components/ScreenHeader";
import { ScrollScreen } from "../../components/ScrollScreen";
import { SubmitButton } from "../../components/SubmitButton";
import { FieldError } from "../../components/TextField";
import { showFirstFieldError } from "../../components/toast";
import { useServices } from "../../services/services";
import { isPasskeyOfferOpenAtom } from "../../state/overlays";
import { RADII } from "../../theme/tokens";
import { HomeAreaField } from "./HomeAreaField";
import { IdentityFields, useIsAvatarUploading } from "./IdentityFields";
import { profileSetupFormSchema, type ProfileSetupValues } from "./profileForms";
import { RadiusField } from "./RadiusField";

export function ProfileSetupScreen(): ReactNode {
  const user = useCurrentUser();
  const signOut = useSignOut();
  const profileUpdate = useUpdateProfile();
  const isAvatarUploading = useIsAvatarUploading();
  const { passkeys } = useServices();
  const setIsPasskeyOfferOpen = useSetAtom(isPasskeyOfferOpenAtom);
  const form = useForm<ProfileSetupValues>({
    resolver: yupResolver(profileSetupFormSchema),
    defaultValues: {
      displayName: user.displayName ?? "",
      avatarUrl: user.avatarUrl,
      area: getHomeArea(user) ?? undefined,
      radiusKm: user.radiusKm,
      acceptedRules: false,
    },
  });
  const agreement = useController({ control: form.control, name: "acceptedRules" });

  const submitProfile = form.handleSubmit(({ area, ...fields }) => {
    // The offer appears over Discover, which mounts when the update succeeds.
    setIsPasskeyOfferOpen(passkeys.isSupported());
    profileUpdate.mutate({ ...fields, ...area });
  }, showFirstFieldError);

  return (
    <ScrollScreen
      header={
        <PageHeader
          title="Hello, neighbour"
          trailing={<IconButton icon="log-out-outline" label="Sign out" onPress={signOut} />}
        />
      }
      footer={
        <SubmitButton
          label="Start swapping"
          busy={profileUpdate.isPending || isAvatarUploading}
          onPress={submitProfile}
        />
      }
    >
      <FormProvider {...form}>
        <Card style={{ borderRadius: RADII.sheet }}>
          <IdentityFields />
          <SectionTitle>Home area</SectionTitle>
          <HomeAreaField />
          <SectionTitle>How far will you go?</SectionTitle>
          <RadiusField />
          <CheckRow
            role="checkbox"
            label="I agree to the community rules"
            checked={agreement.field.value}
            onPress={() => agreement.field.onChange(!agreement.field.value)}
          />
          <FieldError message={agreement.fieldState.error?.message} />
        </Card>
      </FormProvider>
      <PolicyLinks />
    </ScrollScreen>
  );
}
