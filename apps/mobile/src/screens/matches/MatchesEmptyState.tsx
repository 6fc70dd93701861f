import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useCurrentUser } from "../../api/accounts";
import { useUserListings } from "../../api/listings";
import { EmptyState } from "../../components/EmptyState";

export function MatchesEmptyState(): ReactNode {
  const navigation = useNavigation();
  const activeListings = useUserListings(useCurrentUser().id, "active").data;

  if (activeListings?.length === 0) {
    return (
      <EmptyState
        icon="camera"
        title="A match needs a listing of yours"
        text="List something, so that neighbours can save it too."
        action={{ label: "List something", onPress: () => navigation.navigate("CreateListing") }}
      />
    );
  }
  return (
    <EmptyState
      icon="sparkles"
      title="No matches yet"
      text="When you and a neighbour save each other's listings, it's a match."
      action={{
        label: "Browse nearby",
        onPress: () => navigation.navigate("Tabs", { screen: "Discover" }),
      }}
    />
  );
}
