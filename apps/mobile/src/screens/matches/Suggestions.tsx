import type { MatchSuggestion } from "@overfence/contract";
import type { ReactNode } from "react";
import { FlatList, View } from "react-native";
import type { PagedQuery } from "../../api/queryHooks";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { SectionTitle } from "../../components/Card";
import { Column } from "../../components/Flex";
import { ListingTile } from "../../components/ListingTile";
import { SafetyMenuButton } from "../../components/SafetyMenuButton";
import { UserRow } from "../../components/UserRow";
import { formatSavedTitle } from "../../format/listings";
import { GRID_GAP, GUTTER } from "../../theme/tokens";

function SuggestionRow({ suggestion }: { suggestion: MatchSuggestion }): ReactNode {
  const { user, savedTitles, listings } = suggestion;
  return (
    <Column>
      <UserRow
        user={user}
        caption={formatSavedTitle(savedTitles.join(", "))}
        trailing={<SafetyMenuButton user={user} />}
      />
      <FlatList
        horizontal
        data={listings}
        initialNumToRender={3}
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -GUTTER }}
        contentContainerStyle={{ gap: GRID_GAP, paddingHorizontal: GUTTER, paddingBottom: GUTTER }}
        renderItem={({ item }) => (
          <View style={{ width: 146 }}>
            <ListingTile listing={{ ...item, ownerSavedTitle: null }} />
          </View>
        )}
      />
    </Column>
  );
}

export function Suggestions({ query }: { query: PagedQuery<MatchSuggestion> }): ReactNode {
  if (!query.data?.length) return null;
  return (
    <Column style={{ marginTop: 10 }}>
      <Column gap={2}>
        <SectionTitle>One save away</SectionTitle>
        <AppText variant="meta">
          They saved something of yours. Save something of theirs to match.
        </AppText>
      </Column>
      {query.data.map((suggestion) => (
        <SuggestionRow key={suggestion.user.id} suggestion={suggestion} />
      ))}
      {query.hasNextPage && (
        <Button
          variant="plain"
          label="Show more people"
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Column>
  );
}
