import type { ListingSummary, Match } from "@overfence/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Flex";
import { IconTile } from "../../components/Icon";
import { Photo } from "../../components/Photo";
import { SafetyMenuButton } from "../../components/SafetyMenuButton";
import { Touchable } from "../../components/Touchable";
import { UserRow } from "../../components/UserRow";
import { formatAge } from "../../format/time";
import { createMatchOfferParams } from "./createMatchOfferParams";

interface ListingGroupProps {
  title: string;
  listings: ListingSummary[];
}

function ListingGroup({ title, listings }: ListingGroupProps): ReactNode {
  const navigation = useNavigation();
  const isSingle = listings.length === 1;
  return (
    <Column fill gap={6}>
      <AppText variant="meta">{title}</AppText>
      <Row wrap gap={0} align="flex-start" justify="space-between" style={{ rowGap: 6 }}>
        {listings.map((listing) => (
          <Touchable
            key={listing.id}
            label={listing.title}
            onPress={() => navigation.navigate("Listing", { listingId: listing.id })}
            style={{ width: isSingle ? "100%" : "48%", gap: 4 }}
          >
            <Photo
              url={listing.thumbUrl}
              style={{ aspectRatio: isSingle ? 1.3 : 1, borderRadius: 12 }}
            />
            <AppText variant={isSingle ? "cardTitle" : "tag"} numberOfLines={2}>
              {listing.title}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

export function MatchCard({ match }: { match: Match }): ReactNode {
  const navigation = useNavigation();
  const { counterpart } = match;
  return (
    <Card>
      <UserRow
        user={counterpart}
        caption={`Matched ${formatAge(match.updatedAt)}`}
        trailing={<SafetyMenuButton user={counterpart} />}
      />
      <Row align="flex-start">
        <ListingGroup title="They want" listings={match.ownListings} />
        <Column style={{ marginTop: 44 }}>
          <IconTile name="swap-horizontal" size={32} round />
        </Column>
        <ListingGroup title="You want" listings={match.counterpartListings} />
      </Row>
      <Button
        compact
        text="Propose"
        label={`Propose to ${counterpart.displayName}`}
        onPress={() => navigation.navigate("Offer", createMatchOfferParams(match))}
      />
    </Card>
  );
}
