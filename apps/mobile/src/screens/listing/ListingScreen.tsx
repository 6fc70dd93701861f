import type { ListingCard } from "@overfence/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useCurrentUser } from "../../api/accounts";
import { hasErrorCode } from "../../api/apiRequestError";
import { useListing } from "../../api/listings";
import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { DistanceLabel } from "../../components/DistanceLabel";
import { Column, Row } from "../../components/Flex";
import { Photo } from "../../components/Photo";
import { QueryFallback } from "../../components/QueryFallback";
import { StackHeader } from "../../components/ScreenHeader";
import { ScrollScreen } from "../../components/ScrollScreen";
import { Tag } from "../../components/Tag";
import { Touchable } from "../../components/Touchable";
import {
  CATEGORY_STYLES,
  formatSavedTitle,
  STATUS_STYLES,
  TYPE_STYLES,
} from "../../format/listings";
import type { ScreenProps } from "../../navigation/routes";
import { RADII } from "../../theme/tokens";
import { ListingDetails } from "./ListingDetails";
import { OwnerActions } from "./OwnerActions";
import { PhotoPager } from "./PhotoPager";
import { SafetySection, ViewerActions } from "./ViewerActions";

interface ListingOverviewProps {
  card: ListingCard;
  /** Undefined until the listing has loaded. */
  photoUrls: string[] | undefined;
}

function ListingOverview({ card, photoUrls }: ListingOverviewProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Column>
      <PhotoPager
        photoUrls={photoUrls ?? [card.thumbUrl]}
        style={{ aspectRatio: 1.2, marginBottom: 6, overflow: "hidden", borderRadius: RADII.card }}
        renderPhoto={(url, index) => (
          <Touchable
            label={`View photo ${index + 1}`}
            onPress={() =>
              photoUrls && navigation.navigate("PhotoViewer", { photoUrls, initialIndex: index })
            }
            style={{ flex: 1 }}
          >
            <Photo url={url} previewUrl={index === 0 ? card.thumbUrl : null} style={{ flex: 1 }} />
          </Touchable>
        )}
      />
      <Row gap={6} wrap>
        {card.status !== "active" && <Tag {...STATUS_STYLES[card.status]} />}
        <Tag {...TYPE_STYLES[card.type]} />
        <Tag {...CATEGORY_STYLES[card.category]} />
        {card.ownerSavedTitle !== null && (
          <Tag tone="orange" icon="heart" label={formatSavedTitle(card.ownerSavedTitle)} />
        )}
      </Row>
      <AppText role="heading" variant="detailTitle">
        {card.title}
      </AppText>
      <DistanceLabel distanceKm={card.distanceKm} />
    </Column>
  );
}

export function ListingScreen({ route }: ScreenProps<"Listing">): ReactNode {
  const query = useListing(route.params.listingId);
  const viewerId = useCurrentUser().id;
  const header = <StackHeader title="Listing" />;
  if (hasErrorCode(query.error, "not_found")) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback query={query} />
      </ScrollScreen>
    );
  }

  const listing = query.data;
  const card = listing ?? route.params.card;
  const isOwner = listing?.ownerId === viewerId;
  const footer =
    listing &&
    (isOwner ? (
      <OwnerActions listing={listing} justPublished={route.params.justPublished} />
    ) : (
      <ViewerActions listing={listing} />
    ));

  return (
    <ScrollScreen header={header} footer={footer}>
      {listing?.status === "hidden" && (
        <Banner
          tone="danger"
          icon="eye-off"
          title="Only you can see this listing"
          text="It was hidden after being reported for breaking the community rules."
        />
      )}
      {card && <ListingOverview card={card} photoUrls={listing?.photoUrls} />}
      {listing ? <ListingDetails listing={listing} /> : <QueryFallback query={query} />}
      {listing && !isOwner && <SafetySection listing={listing} />}
    </ScrollScreen>
  );
}
