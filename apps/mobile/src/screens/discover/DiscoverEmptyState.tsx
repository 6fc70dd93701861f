import { useNavigation } from "@react-navigation/native";
import { useResetAtom } from "jotai/utils";
import type { ReactNode } from "react";
import { EmptyState } from "../../components/EmptyState";
import { discoverFiltersAtom, type DiscoverFilters } from "../../state/discoverFilters";

export function DiscoverEmptyState({ filters }: { filters: DiscoverFilters }): ReactNode {
  const navigation = useNavigation();
  const clearFilters = useResetAtom(discoverFiltersAtom);

  if (filters.keyword || filters.category || filters.type) {
    return (
      <EmptyState
        icon="search"
        title="No results for this search"
        text="Try other words, or look at everything nearby."
        action={{ label: "Clear filters", onPress: clearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon="leaf"
      title="Nothing nearby yet — widen your radius or list something."
      text="Every neighbourhood starts with one listing."
      action={{ label: "List something", onPress: () => navigation.navigate("CreateListing") }}
    />
  );
}
