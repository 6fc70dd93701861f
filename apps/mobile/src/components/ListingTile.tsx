import type { ListingCard } from "@overfence/contract";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatDistanceKm, formatSavedTitle, TYPE_STYLES } from "../format/listings";
import { RADII } from "../theme/tokens";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { DistanceLabel } from "./DistanceLabel";
import { Column } from "./Flex";
import { Photo } from "./Photo";
import { SaveButton } from "./SaveButton";
import { Tag } from "./Tag";
import { Touchable } from "./Touchable";

export const ListingTile = memo(function ListingTile({
  listing,
}: {
  listing: ListingCard;
}): ReactNode {
  const navigation = useNavigation();
  const interestLabel = listing.ownerSavedTitle && formatSavedTitle(listing.ownerSavedTitle);
  const labelParts = [
    listing.title,
    formatDistanceKm(listing.distanceKm),
    interestLabel,
    TYPE_STYLES[listing.type].label,
  ];

  return (
    <Card style={styles.card}>
      <Touchable
        label={labelParts.filter(Boolean).join(", ")}
        onPress={() => navigation.navigate("Listing", { listingId: listing.id, card: listing })}
      >
        <Photo url={listing.thumbUrl} style={styles.photo} />

        <Column gap={5} style={styles.details}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {listing.title}
          </AppText>
          <DistanceLabel distanceKm={listing.distanceKm} />
          {interestLabel ? <Tag tone="orange" icon="heart" label={interestLabel} /> : null}
        </Column>
        <View style={styles.typeTag}>
          <Tag {...TYPE_STYLES[listing.type]} />
        </View>
      </Touchable>
      <SaveButton listing={listing} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  photo: {
    aspectRatio: 1.2,
    borderTopLeftRadius: RADII.card - 1,
    borderTopRightRadius: RADII.card - 1,
  },
  typeTag: { position: "absolute", top: 8, left: 8 },
  details: { padding: 10 },
});
