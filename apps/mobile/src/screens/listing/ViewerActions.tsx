import type { Listing } from "@overfence/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useSaveToggle } from "../../api/saves";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Row } from "../../components/Flex";
import { useSafetyActions } from "../../hooks/useSafetyActions";

export function ViewerActions({ listing }: { listing: Listing }): ReactNode {
  const navigation = useNavigation();
  const { isSaved, toggleSave } = useSaveToggle(listing);
  const isActive = listing.status === "active";
  return (
    <Row wrap>
      <Button
        variant="tinted"
        icon={isSaved ? "heart" : "heart-outline"}
        label={isSaved ? "Unsave" : "Save"}
        disabled={!isActive && !isSaved}
        onPress={toggleSave}
      />
      <Button
        grow
        label="Propose Trade"
        disabled={!isActive}
        onPress={() =>
          navigation.navigate("Offer", {
            counterpart: listing.owner,
            terms: { getListings: [listing] },
          })
        }
      />
    </Row>
  );
}

export function SafetySection({ listing }: { listing: Listing }): ReactNode {
  const navigation = useNavigation();
  const { confirmBlock } = useSafetyActions(listing.owner, () => navigation.goBack());
  return (
    <>
      <Banner
        tone="blue"
        icon="shield-checkmark"
        title="Swap safely"
        text="Meet somewhere public, look it over first, and never pay in advance."
      />
      <Row wrap>
        <Button
          variant="outlined"
          compact
          grow
          icon="flag-outline"
          label="Report"
          onPress={() =>
            navigation.navigate("Report", {
              targetType: "listing",
              targetId: listing.id,
              summary: listing.title,
            })
          }
        />
        <Button
          variant="outlined"
          compact
          grow
          icon="ban-outline"
          label="Block owner"
          onPress={confirmBlock}
        />
      </Row>
    </>
  );
}
