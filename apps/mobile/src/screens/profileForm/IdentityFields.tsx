import { DISPLAY_NAME_MAX_LENGTH } from "@overfence/contract";
import { useIsMutating, useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { ActivityIndicator, View } from "react-native";
import { useUploadPhoto } from "../../api/media";
import { Button } from "../../components/Button";
import { Column } from "../../components/Flex";
import { IconTile } from "../../components/Icon";
import { FormTextField } from "../../components/TextField";
import { showErrorToast } from "../../components/toast";
import { Touchable } from "../../components/Touchable";
import { UserAvatar } from "../../components/UserAvatar";
import { usePhotoPicker } from "../../hooks/usePhotoPicker";
import type { PhotoSource } from "../../services/photos";
import { useServices } from "../../services/services";
import type { IdentityValues } from "./profileForms";

const AVATAR_LONG_EDGE_PX = 480;
const AVATAR_MUTATION = { mutationKey: ["avatar"] };

export function useIsAvatarUploading(): boolean {
  return useIsMutating(AVATAR_MUTATION) > 0;
}

export function IdentityFields(): ReactNode {
  const { control, setValue } = useFormContext<IdentityValues>();
  const [displayName, avatarUrl] = useWatch({ control, name: ["displayName", "avatarUrl"] });
  const { dialogs, photos } = useServices();
  const { pickPhotos } = usePhotoPicker();
  const uploadPhoto = useUploadPhoto();
  const setAvatarUrl = (url: string | null): void =>
    setValue("avatarUrl", url, { shouldDirty: true });

  const avatarChange = useMutation({
    ...AVATAR_MUTATION,
    async mutationFn(source: PhotoSource) {
      const [photo] = await pickPhotos(source, 1);
      if (photo)
        setAvatarUrl(await uploadPhoto(await photos.resizePhoto(photo, AVATAR_LONG_EDGE_PX)));
    },
    onError: showErrorToast,
  });

  function chooseAvatarSource(): void {
    dialogs.showDialog({
      title: "Your picture",
      actions: [
        { label: "Take photo", onPress: () => avatarChange.mutate("camera") },
        { label: "Choose from library", onPress: () => avatarChange.mutate("library") },
      ],
    });
  }

  return (
    <>
      <Column align="center" gap={0}>
        <View>
          <UserAvatar user={{ displayName, avatarUrl }} size={82} />
          <Touchable
            label="Change picture"
            disabled={avatarChange.isPending}
            onPress={chooseAvatarSource}
            style={{
              position: "absolute",
              inset: -4,
              alignItems: "flex-end",
              justifyContent: "flex-end",
            }}
          >
            {avatarChange.isPending ? (
              <ActivityIndicator accessibilityLabel="Uploading" />
            ) : (
              <IconTile name="camera" size={34} round />
            )}
          </Touchable>
        </View>
        {avatarUrl !== null && (
          <Button
            variant="plain"
            compact
            label="Remove picture"
            onPress={() => setAvatarUrl(null)}
          />
        )}
      </Column>
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        icon="person-outline"
        placeholder="What neighbours call you"
        autoComplete="name"
        autoCapitalize="words"
        characterLimit={DISPLAY_NAME_MAX_LENGTH}
      />
    </>
  );
}
