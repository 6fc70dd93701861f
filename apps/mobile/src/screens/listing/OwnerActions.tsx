import {
  deleteListingEndpoint,
  listUserListingsEndpoint,
  pauseListingEndpoint,
  resumeListingEndpoint,
  type Listing,
} from "@overfence/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useCacheOwnListing } from "../../api/listings";
import { useApiMutation } from "../../api/queryHooks";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Row } from "../../components/Flex";
import type { StackNavigation } from "../../navigation/routes";
import { useServices } from "../../services/services";

interface OwnerActionsProps {
  listing: Listing;
  justPublished?: boolean;
}

export function OwnerActions({ listing, justPublished }: OwnerActionsProps): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const { dialogs } = useServices();
  const { status } = listing;
  const params = { id: listing.id };
  const isPaused = status === "paused";
  const availabilityChange = useApiMutation(
    isPaused ? resumeListingEndpoint : pauseListingEndpoint,
    { onSuccess: useCacheOwnListing() },
  );
  const deletion = useApiMutation(deleteListingEndpoint, {
    invalidates: [listUserListingsEndpoint],
  });

  function confirmDelete(): void {
    dialogs.showDialog({
      title: "Delete this listing?",
      message: "Open offers that include it are cancelled.",
      actions: [
        {
          label: "Delete listing",
          destructive: true,
          onPress: () => deletion.mutate({ params }, { onSuccess: () => navigation.goBack() }),
        },
      ],
    });
  }

  if (status === "pending") {
    return (
      <AppText centered>This is part of an accepted trade, so it can't be changed for now.</AppText>
    );
  }
  return (
    <>
      {justPublished && (
        <Button
          icon="add"
          label="List another"
          onPress={() => navigation.replace("CreateListing")}
        />
      )}
      <Row wrap>
        {status !== "traded" && (
          <Button
            variant="tinted"
            compact
            grow
            label="Edit"
            onPress={() => navigation.navigate("EditListing", { listing })}
          />
        )}
        {(status === "active" || isPaused) && (
          <Button
            variant="tinted"
            compact
            grow
            label={isPaused ? "Resume" : "Pause"}
            busy={availabilityChange.isPending}
            onPress={() => availabilityChange.mutate({ params })}
          />
        )}
        <Button
          variant="danger"
          compact
          grow
          label="Delete"
          busy={deletion.isPending}
          onPress={confirmDelete}
        />
      </Row>
    </>
  );
}
