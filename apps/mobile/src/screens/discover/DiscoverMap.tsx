import type { ListingCard } from "@overfence/contract";
import { useBottomTabBarHeight } from "@react-navigation/bottom-tabs";
import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { getHomeArea, useCurrentUser } from "../../api/accounts";
import type { PagedQuery } from "../../api/queryHooks";
import { Button } from "../../components/Button";
import { Column } from "../../components/Flex";
import { ListingRow } from "../../components/ListingRow";
import { MapFrame } from "../../components/location/MapFrame";
import { QueryFallback } from "../../components/QueryFallback";
import { Tag } from "../../components/Tag";
import { GUTTER } from "../../theme/tokens";
import { FilterBar } from "./FilterBar";

interface DiscoverMapProps {
  query: PagedQuery<ListingCard>;
  emptyState: ReactNode;
}

function ListingMap({ query, emptyState }: DiscoverMapProps): ReactNode {
  const user = useCurrentUser();
  const homeArea = getHomeArea(user);
  const [selectedId, setSelectedId] = useState<string>();
  const listings = query.data;
  if (!listings || !homeArea) return <QueryFallback query={query} />;

  const farthestListing = listings.at(-1);
  if (!farthestListing) return emptyState;
  const selectedListing = listings.find(({ id }) => id === selectedId);

  return (
    <View style={{ flexGrow: 1, minHeight: 260 }}>
      <MapFrame
        label="Map of nearby listings"
        center={homeArea}
        visibleRadiusKm={farthestListing.distanceKm + 1}
        circleRadiusKm={user.radiusKm}
        pins={listings.map(({ id, title, pin }) => ({ ...pin, id, label: title }))}
        selectedPinId={selectedId}
        onPinPress={setSelectedId}
        onPointPress={() => setSelectedId(undefined)}
        style={{ flex: 1 }}
      />
      <Column style={{ position: "absolute", top: 10, left: 10 }}>
        <Tag tone="primary" label="Pins are approximate" />
        {query.hasNextPage && (
          <Button
            variant="outlined"
            compact
            label="Show more"
            busy={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        )}
      </Column>
      {selectedListing && (
        <View style={{ position: "absolute", left: 8, right: 8, bottom: 8 }}>
          <ListingRow listing={selectedListing} />
        </View>
      )}
    </View>
  );
}

export function DiscoverMap(props: DiscoverMapProps): ReactNode {
  const tabBarHeight = useBottomTabBarHeight();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        gap: 6,
        paddingTop: 6,
        paddingHorizontal: GUTTER,
        paddingBottom: tabBarHeight + 6,
      }}
    >
      <FilterBar />
      <ListingMap {...props} />
    </ScrollView>
  );
}
