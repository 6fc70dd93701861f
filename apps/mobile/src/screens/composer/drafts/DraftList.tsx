import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useCurrentUser } from "../../../api/accounts";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Row } from "../../../components/Flex";
import { IconButton } from "../../../components/IconButton";
import { Photo } from "../../../components/Photo";
import { showErrorToast } from "../../../components/toast";
import { Touchable } from "../../../components/Touchable";
import { useServices } from "../../../services/services";
import type { ListingDraft } from "../composerValues";
import { loadDrafts } from "./storedDrafts";

export function DraftList({ onResume }: { onResume(draft: ListingDraft): void }): ReactNode {
  const { draftStore, dialogs } = useServices();
  const userId = useCurrentUser().id;
  const { data: drafts = [], refetch } = useQuery({
    queryKey: ["drafts"],
    queryFn: () => loadDrafts(draftStore, userId),
    gcTime: 0,
  });
  if (drafts.length === 0) return null;

  function confirmDiscard(draftId: string): void {
    const discardDraft = (): void =>
      void draftStore.deleteDraft({ userId, draftId }).then(() => refetch(), showErrorToast);
    dialogs.showDialog({
      title: "Discard this draft?",
      message: "Its words and photos will be deleted.",
      actions: [{ label: "Discard", destructive: true, onPress: discardDraft }],
    });
  }

  function renderDraft(draft: ListingDraft): ReactNode {
    const title = draft.values.title.trim() || "Untitled draft";
    return (
      <Row key={draft.id}>
        <Touchable label={`Resume ${title}`} onPress={() => onResume(draft)} style={{ flex: 1 }}>
          <Row gap={10}>
            <Photo url={draft.values.photos[0]?.uri} size={44} />
            <AppText variant="row" numberOfLines={2} style={{ flex: 1 }}>
              {title}
            </AppText>
            <AppText variant="row" color="primary">
              Resume
            </AppText>
          </Row>
        </Touchable>
        <IconButton
          icon="trash-outline"
          color="danger"
          label={`Discard ${title}`}
          onPress={() => confirmDiscard(draft.id)}
        />
      </Row>
    );
  }

  return <Card title="Your drafts">{drafts.map(renderDraft)}</Card>;
}
