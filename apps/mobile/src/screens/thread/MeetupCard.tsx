import {
  agreeToMeetupEndpoint,
  getAllowedActions,
  getTradeEndpoint,
  type Meetup,
  type Trade,
} from "@overfence/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useCurrentUser } from "../../api/accounts";
import { useApiMutation } from "../../api/queryHooks";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Column, Row } from "../../components/Flex";
import { IconButton } from "../../components/IconButton";
import { MapFrame } from "../../components/location/MapFrame";
import { Tag } from "../../components/Tag";
import { formatDateTime } from "../../format/time";

export function MeetupCard({ trade, meetup }: { trade: Trade; meetup: Meetup }): ReactNode {
  const navigation = useNavigation();
  const viewerId = useCurrentUser().id;
  const agreement = useApiMutation(agreeToMeetupEndpoint, { invalidates: [getTradeEndpoint] });
  const canArrange = getAllowedActions(trade, viewerId).includes("arrangeMeetup");
  const canAgree = canArrange && !meetup.agreed && meetup.proposedBy !== viewerId;

  return (
    <Row gap={10}>
      <MapFrame
        label={`Map of ${meetup.placeLabel}`}
        center={meetup}
        visibleRadiusKm={0.4}
        pins={[{ lat: meetup.lat, lng: meetup.lng, id: "meetup", label: meetup.placeLabel }]}
        style={{ width: 84, height: 84 }}
      />
      <Column fill gap={3}>
        <AppText variant="row">{meetup.placeLabel}</AppText>
        <AppText variant="meta">
          {formatDateTime(meetup.time)}
          {meetup.approximate && " · pin is approximate"}
        </AppText>
        {canAgree ? (
          <Button
            variant="tinted"
            compact
            label="Agree to meetup"
            busy={agreement.isPending}
            onPress={() => agreement.mutate({ params: { id: trade.id }, body: meetup })}
          />
        ) : (
          <Tag
            tone={meetup.agreed ? "primary" : "warning"}
            label={meetup.agreed ? "Agreed" : "Not agreed yet"}
          />
        )}
      </Column>
      {canArrange && (
        <IconButton
          icon="create-outline"
          label="Change meetup"
          onPress={() => navigation.navigate("Meetup", { trade })}
        />
      )}
    </Row>
  );
}
