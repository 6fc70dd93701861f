import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useDebounce } from "use-debounce";
import { useDiscoverListings } from "../../api/listings";
import { ListingTile } from "../../components/ListingTile";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { discoverFiltersAtom } from "../../state/discoverFilters";
import { DiscoverEmptyState } from "./DiscoverEmptyState";
import { DiscoverHeader } from "./DiscoverHeader";
import { DiscoverMap } from "./DiscoverMap";
import { FilterBar } from "./FilterBar";

const KEYWORD_DEBOUNCE_MS = 250;

export function DiscoverScreen(): ReactNode {
  const [isMapVisible, setIsMapVisible] = useState(false);
  const typedFilters = useAtomValue(discoverFiltersAtom);
  const [keyword] = useDebounce(typedFilters.keyword.trim(), KEYWORD_DEBOUNCE_MS);
  const filters = { ...typedFilters, keyword };
  const query = useDiscoverListings(filters);
  const emptyState = <DiscoverEmptyState filters={filters} />;

  return (
    <Screen
      header={
        <DiscoverHeader
          isMapVisible={isMapVisible}
          onToggleMap={() => setIsMapVisible(!isMapVisible)}
        />
      }
    >
      {isMapVisible ? (
        <DiscoverMap query={query} emptyState={emptyState} />
      ) : (
        <PagedList
          query={query}
          layout="grid"
          header={<FilterBar />}
          emptyState={emptyState}
          renderItem={(listing) => <ListingTile listing={listing} />}
        />
      )}
    </Screen>
  );
}
