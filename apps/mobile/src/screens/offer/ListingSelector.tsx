import type { ListingSummary } from "@overfence/contract";
import { useState, type ReactElement, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { FlatList } from "react-native";
import { useUserListings } from "../../api/listings";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { CornerTick } from "../../components/CornerTick";
import { Photo } from "../../components/Photo";
import { QueryFallback } from "../../components/QueryFallback";
import { Touchable } from "../../components/Touchable";
import { useTheme } from "../../theme/useTheme";
import type { OfferValues } from "./offerForm";

interface ListingSelectorProps {
  control: Control<OfferValues>;
  name: "giveListings" | "getListings";
  title: string;
  ownerId: string;
}

const THUMBNAIL_SIZE = 88;

export function ListingSelector({
  control,
  name,
  title,
  ownerId,
}: ListingSelectorProps): ReactNode {
  const { colors } = useTheme();
  const { field } = useController({ control, name });
  const query = useUserListings(ownerId, "active");
  // Listings that start selected come first, and keep their position when deselected.
  const [initialListings] = useState(field.value);
  const otherListings =
    query.data?.filter((listing) => !initialListings.some(({ id }) => id === listing.id)) ?? [];
  const listings = [...initialListings, ...otherListings];

  function renderListing(listing: ListingSummary): ReactElement {
    const isSelected = field.value.some(({ id }) => id === listing.id);
    const toggleListing = (): void =>
      field.onChange(
        isSelected ? field.value.filter(({ id }) => id !== listing.id) : [...field.value, listing],
      );
    return (
      <Touchable
        role="checkbox"
        label={listing.title}
        aria-checked={isSelected}
        onPress={toggleListing}
        style={{ width: THUMBNAIL_SIZE, gap: 4, justifyContent: "flex-start" }}
      >
        <Photo
          url={listing.thumbUrl}
          size={THUMBNAIL_SIZE}
          style={isSelected && { borderWidth: 2.5, borderColor: colors.primary }}
        />
        <AppText variant="tag" numberOfLines={2}>
          {listing.title}
        </AppText>
        {isSelected && <CornerTick />}
      </Touchable>
    );
  }

  if (listings.length === 0) {
    return (
      <Card title={title}>
        {query.data ? (
          <AppText color="secondary">No active listings. This side can add cash instead.</AppText>
        ) : (
          <QueryFallback query={query} />
        )}
      </Card>
    );
  }
  return (
    <Card title={title}>
      <FlatList
        horizontal
        data={listings}
        extraData={field.value}
        renderItem={({ item }) => renderListing(item)}
        onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 10 }}
      />
    </Card>
  );
}
