import { AVAILABILITY_STATUSES, type AvailabilityStatus } from "@overfence/contract";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useCurrentUser } from "../../api/accounts";
import { useUserListings } from "../../api/listings";
import { SectionTitle } from "../../components/Card";
import { Chip, ChipRow } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { Column } from "../../components/Flex";
import { IconButton } from "../../components/IconButton";
import { ListingRow } from "../../components/ListingRow";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { PageHeader } from "../../components/ScreenHeader";
import { STATUS_STYLES } from "../../format/listings";
import { ProfileSummary } from "./ProfileSummary";

const STATUS_FILTERS = AVAILABILITY_STATUSES.filter((status) => status !== "deleted");

export function OwnProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const [statusFilter, setStatusFilter] = useState<AvailabilityStatus>();
  const query = useUserListings(useCurrentUser().id, statusFilter);

  const header = (
    <Column gap={12}>
      <ProfileSummary />
      <SectionTitle>Your listings</SectionTitle>
      <ChipRow label="Status">
        <Chip
          label="All"
          selected={statusFilter === undefined}
          onPress={() => setStatusFilter(undefined)}
        />
        {STATUS_FILTERS.map((status) => (
          <Chip
            key={status}
            label={STATUS_STYLES[status].label}
            selected={status === statusFilter}
            onPress={() => setStatusFilter(status)}
          />
        ))}
      </ChipRow>
    </Column>
  );
  return (
    <Screen
      header={
        <PageHeader
          title="Profile"
          trailing={
            <IconButton
              icon="settings-outline"
              label="Settings"
              onPress={() => navigation.navigate("Settings")}
            />
          }
        />
      }
    >
      <PagedList
        query={query}
        header={header}
        renderItem={(listing) => <ListingRow listing={listing} isOwnListing />}
        emptyState={
          <EmptyState
            icon="camera"
            title="No listings here"
            text="One photo is all it takes."
            action={{
              label: "List something",
              onPress: () => navigation.navigate("CreateListing"),
            }}
          />
        }
      />
    </Screen>
  );
}
