import type { ReactNode } from "react";
import { useCurrentUser, useDeleteAccount, useSignOut } from "../../api/accounts";
import { useServices } from "../../services/services";
import { ActionRow, SettingsGroup } from "./SettingsRows";

export function AccountActions(): ReactNode {
  const { dialogs } = useServices();
  const { email } = useCurrentUser();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();

  function confirmDeletion(): void {
    dialogs.showDialog({
      title: "Delete your account?",
      message:
        "Your profile, listings, photos, saves, drafts and messages will be erased, and open trades cancelled. People you traded with will see “Deleted user”. This can't be undone.",
      actions: [
        { label: "Delete everything", destructive: true, onPress: () => deletion.mutate({}) },
      ],
    });
  }

  return (
    <SettingsGroup>
      <ActionRow icon="log-out" tone="danger" label="Sign out" caption={email} onPress={signOut} />
      <ActionRow
        icon="trash"
        tone="danger"
        label="Delete my account"
        caption="Erases your data"
        onPress={confirmDeletion}
      />
    </SettingsGroup>
  );
}
