import type { ListingCard } from "@overfence/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { CATEGORY_STYLES, formatDistanceKm, STATUS_STYLES } from "../format/listings";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { DistanceLabel } from "./DistanceLabel";
import { Column, Row } from "./Flex";
import { Photo } from "./Photo";
import { SaveButton } from "./SaveButton";
import { Tag } from "./Tag";
import { Touchable } from "./Touchable";

interface ListingRowProps {
  listing: ListingCard;
  isOwnListing?: boolean;
}

export function ListingRow({ listing, isOwnListing }: ListingRowProps): ReactNode {
  const navigation = useNavigation();
  const isActive = listing.status === "active";
  const categoryLabel = CATEGORY_STYLES[listing.category].label;
  const showsStatus = isOwnListing || !isActive;
  const detailLabel = showsStatus
    ? STATUS_STYLES[listing.status].label
    : formatDistanceKm(listing.distanceKm);

  return (
    <Card style={styles.card}>
      <Touchable
        label={`${listing.title}, ${categoryLabel}, ${detailLabel}`}
        onPress={() => navigation.navigate("Listing", { listingId: listing.id, card: listing })}
      >
        <Row gap={12}>
          <Photo
            url={listing.thumbUrl}
            size={isOwnListing ? 76 : 104}
            style={!isActive && styles.unavailable}
          />
          <Column fill gap={5} style={!isOwnListing && styles.besideHeart}>
            <AppText variant="row" color={isActive ? "heading" : "secondary"} numberOfLines={3}>
              {listing.title}
            </AppText>
            <AppText variant="meta">{categoryLabel}</AppText>
            {showsStatus ? (
              <Tag {...STATUS_STYLES[listing.status]} />
            ) : (
              <DistanceLabel distanceKm={listing.distanceKm} />
            )}
          </Column>
        </Row>
      </Touchable>
      {!isOwnListing && <SaveButton listing={listing} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10 },
  unavailable: { opacity: 0.4 },
  besideHeart: { paddingRight: 32 },
});
