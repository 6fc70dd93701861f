import { listSavesEndpoint } from "@overfence/contract";
import type { ReactNode } from "react";
import { PERSISTED_QUERY } from "../../api/queryCache";
import { usePagedQuery } from "../../api/queryHooks";
import { AppText } from "../../components/AppText";
import { EmptyState } from "../../components/EmptyState";
import { Row } from "../../components/Flex";
import { IconButton } from "../../components/IconButton";
import { ListingRow } from "../../components/ListingRow";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/routes";

export function SavedListingsScreen({ navigation }: ScreenProps<"Saved">): ReactNode {
  const query = usePagedQuery(listSavesEndpoint, {}, PERSISTED_QUERY);
  const header = (
    <Row gap={4} style={{ padding: 6 }}>
      <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
      <AppText role="heading" variant="pageTitle">
        Saved
      </AppText>
    </Row>
  );

  return (
    <Screen header={header}>
      <PagedList
        query={query}
        renderItem={(listing) => <ListingRow listing={listing} />}
        emptyState={
          <EmptyState
            icon="heart"
            title="Nothing saved yet"
            text="Tap the heart on anything you'd swap for."
            action={{
              label: "Browse nearby",
              onPress: () => navigation.popTo("Tabs", { screen: "Discover" }),
            }}
          />
        }
      />
    </Screen>
  );
}
