import {
  getUnreadCountsEndpoint,
  listMatchesEndpoint,
  listMatchSuggestionsEndpoint,
  markMatchesSeenEndpoint,
} from "@overfence/contract";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useEffect, type ReactNode } from "react";
import { PERSISTED_QUERY } from "../../api/queryCache";
import { ignoreError, useApiMutation, useApiQuery, usePagedQuery } from "../../api/queryHooks";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { PageHeader } from "../../components/ScreenHeader";
import { useIsScreenVisible } from "../../hooks/useIsScreenVisible";
import type { TabParamList } from "../../navigation/routes";
import { MatchCard } from "./MatchCard";
import { MatchesEmptyState } from "./MatchesEmptyState";
import { Suggestions } from "./Suggestions";

function useMarkMatchesSeen(): void {
  const isVisible = useIsScreenVisible();
  const { data: counts, dataUpdatedAt } = useApiQuery(getUnreadCountsEndpoint, {}, PERSISTED_QUERY);
  const { mutate: markSeen } = useApiMutation(markMatchesSeenEndpoint, { onError: ignoreError });
  const shouldMarkSeen = isVisible && counts !== undefined && counts.matches > 0;

  // Depending on dataUpdatedAt repeats a failed request after the next successful refetch.
  useEffect(() => {
    if (shouldMarkSeen) markSeen({});
  }, [shouldMarkSeen, dataUpdatedAt, markSeen]);
}

export function MatchesScreen({ route }: BottomTabScreenProps<TabParamList, "Matches">): ReactNode {
  const matchesQuery = usePagedQuery(listMatchesEndpoint, {}, PERSISTED_QUERY);
  const suggestionsQuery = usePagedQuery(listMatchSuggestionsEndpoint);
  const requestedMatch = matchesQuery.data?.find(
    ({ counterpart }) => counterpart.id === route.params?.counterpartId,
  );
  useMarkMatchesSeen();

  return (
    <Screen header={<PageHeader title="Matches" />}>
      <PagedList
        query={matchesQuery}
        scrollToId={requestedMatch?.id}
        renderItem={(match) => <MatchCard match={match} />}
        emptyState={<MatchesEmptyState />}
        footer={<Suggestions query={suggestionsQuery} />}
        onRefetch={() => void suggestionsQuery.refetch()}
      />
    </Screen>
  );
}
