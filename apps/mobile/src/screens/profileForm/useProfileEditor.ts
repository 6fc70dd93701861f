import type { ProfileChanges } from "@overfence/contract";
import { useNavigation } from "@react-navigation/native";
import { useUpdateProfile } from "../../api/accounts";
import { useDiscardPrompt } from "../../hooks/useDiscardPrompt";

interface ProfileEditor {
  isSaving: boolean;
  /** Leaves the screen when the server has accepted `changes`. */
  saveChanges(changes: ProfileChanges): void;
}

export function useProfileEditor(hasUnsavedChanges: boolean): ProfileEditor {
  const navigation = useNavigation();
  const profileUpdate = useUpdateProfile();
  const markSaved = useDiscardPrompt(hasUnsavedChanges);

  function leaveScreen(): void {
    markSaved();
    navigation.goBack();
  }

  return {
    isSaving: profileUpdate.isPending,
    saveChanges: (changes) => profileUpdate.mutate(changes, { onSuccess: leaveScreen }),
  };
}
