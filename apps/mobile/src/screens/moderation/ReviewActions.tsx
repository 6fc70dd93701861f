import {
  dismissReportsEndpoint,
  hideListingEndpoint,
  listReportsEndpoint,
  reinstateUserEndpoint,
  suspendUserEndpoint,
  unhideListingEndpoint,
  type ReportGroup,
  type ReportQueueStatus,
} from "@overfence/contract";
import type { ReactNode } from "react";
import { LISTING_ENDPOINTS } from "../../api/listings";
import { useApiMutation } from "../../api/queryHooks";
import { Button } from "../../components/Button";
import { Row } from "../../components/Flex";
import { useServices } from "../../services/services";

export interface ReportGroupProps {
  group: ReportGroup;
  status: ReportQueueStatus;
}

const MUTATION_OPTIONS = { invalidates: [listReportsEndpoint, ...LISTING_ENDPOINTS] };

export function ReviewActions({ group, status }: ReportGroupProps): ReactNode {
  const { dialogs } = useServices();
  const { mutate: dismissReports } = useApiMutation(dismissReportsEndpoint, MUTATION_OPTIONS);
  const { mutate: hideListing } = useApiMutation(hideListingEndpoint, MUTATION_OPTIONS);
  const { mutate: unhideListing } = useApiMutation(unhideListingEndpoint, MUTATION_OPTIONS);
  const { mutate: suspendUser } = useApiMutation(suspendUserEndpoint, MUTATION_OPTIONS);
  const { mutate: reinstateUser } = useApiMutation(reinstateUserEndpoint, MUTATION_OPTIONS);
  const input = { params: { id: group.id } };
  // In the open queue a hidden listing awaits a decision: Hide confirms it and Dismiss clears it.
  const canUnhide = status === "actioned" && group.listingHidden;

  function confirmSuspension(): void {
    dialogs.showDialog({
      title: `Suspend ${group.targetUser.displayName}?`,
      message: "Their listings disappear and their trades are cancelled.",
      actions: [{ label: "Suspend", destructive: true, onPress: () => suspendUser(input) }],
    });
  }

  return (
    <Row wrap>
      {status === "open" && (
        <Button
          variant="outlined"
          compact
          grow
          label="Dismiss"
          onPress={() => dismissReports(input)}
        />
      )}
      {canUnhide && (
        <Button
          variant="tinted"
          compact
          grow
          label="Undo hide"
          onPress={() => unhideListing(input)}
        />
      )}
      {group.targetType === "listing" && !canUnhide && (
        <Button
          variant="danger"
          compact
          grow
          label="Hide listing"
          onPress={() => hideListing(input)}
        />
      )}
      {group.userSuspended ? (
        <Button
          variant="tinted"
          compact
          grow
          label="Undo suspension"
          onPress={() => reinstateUser(input)}
        />
      ) : (
        <Button variant="danger" compact grow label="Suspend user" onPress={confirmSuspension} />
      )}
    </Row>
  );
}
