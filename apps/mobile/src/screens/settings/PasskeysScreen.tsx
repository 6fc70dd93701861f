import { deletePasskeyEndpoint, listPasskeysEndpoint, type Passkey } from "@overfence/contract";
import type { ReactNode } from "react";
import { useAddPasskey } from "../../api/passkeys";
import { useApiMutation, usePagedQuery } from "../../api/queryHooks";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { IconButton } from "../../components/IconButton";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { StackHeader } from "../../components/ScreenHeader";
import { formatAge } from "../../format/time";
import { useServices } from "../../services/services";
import { SettingsGroup, SettingsRow } from "./SettingsRows";

function PasskeyRow({ passkey }: { passkey: Passkey }): ReactNode {
  const { dialogs } = useServices();
  const removal = useApiMutation(deletePasskeyEndpoint, { invalidates: [listPasskeysEndpoint] });

  function confirmRemoval(): void {
    dialogs.showDialog({
      title: "Remove this passkey?",
      message: "You can still sign in with an e-mail code.",
      actions: [
        {
          label: "Remove",
          destructive: true,
          onPress: () => removal.mutate({ params: { id: passkey.id } }),
        },
      ],
    });
  }

  return (
    <SettingsGroup>
      <SettingsRow
        icon="key"
        tone="blue"
        label={passkey.name}
        caption={`Added ${formatAge(passkey.createdAt)}`}
      >
        <IconButton
          icon="trash-outline"
          color="danger"
          label={`Remove passkey ${passkey.name}`}
          onPress={confirmRemoval}
        />
      </SettingsRow>
    </SettingsGroup>
  );
}

export function PasskeysScreen(): ReactNode {
  const { passkeys } = useServices();
  const query = usePagedQuery(listPasskeysEndpoint);
  const addition = useAddPasskey();
  return (
    <Screen header={<StackHeader title="Passkeys" />}>
      <PagedList
        query={query}
        renderItem={(passkey) => <PasskeyRow passkey={passkey} />}
        emptyState={
          <EmptyState
            icon="finger-print"
            title="No passkeys yet"
            text="A passkey signs you in with your face, fingerprint or screen lock."
          />
        }
        footer={
          passkeys.isSupported() && (
            <Button
              icon="add"
              label="Add a passkey"
              busy={addition.isPending}
              onPress={() => addition.mutate()}
            />
          )
        }
      />
    </Screen>
  );
}
