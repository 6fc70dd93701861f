import {
  acceptOfferEndpoint,
  cancelTradeEndpoint,
  completeTradeEndpoint,
  declineOfferEndpoint,
  getAllowedActions,
  type Trade,
} from "@overfence/contract";
import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useCurrentUser } from "../../api/accounts";
import { useTradeMutation } from "../../api/trades";
import { Button } from "../../components/Button";
import { Row } from "../../components/Flex";
import { getViewerTerms } from "../../format/trades";
import { useServices } from "../../services/services";
import { isOfflineAtom } from "../../state/connection";

export function TradeActions({ trade }: { trade: Trade }): ReactNode {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const viewerId = useCurrentUser().id;
  const acceptance = useTradeMutation(acceptOfferEndpoint);
  const rejection = useTradeMutation(declineOfferEndpoint);
  const cancellation = useTradeMutation(cancelTradeEndpoint);
  const completion = useTradeMutation(completeTradeEndpoint);
  const buttonProps = { compact: true, grow: true, disabled: useAtomValue(isOfflineAtom) };
  const actions = getAllowedActions(trade, viewerId);
  const params = { id: trade.id };
  const body = { offerId: trade.currentOfferId };
  if (actions.length === 0) return null;

  function confirmClosing(label: string, onPress: () => void): void {
    dialogs.showDialog({
      title: `${label}?`,
      message: "This closes the conversation too.",
      cancelLabel: "Keep it",
      actions: [{ label, destructive: true, onPress }],
    });
  }

  return (
    <Row wrap>
      {actions.includes("accept") && (
        <Row wrap style={{ width: "100%" }}>
          <Button
            {...buttonProps}
            label="Accept"
            busy={acceptance.isPending}
            onPress={() => acceptance.mutate({ params, body })}
          />
          {actions.includes("counter") && (
            <Button
              {...buttonProps}
              variant="tinted"
              label="Counter"
              onPress={() =>
                navigation.navigate("Offer", {
                  trade,
                  counterpart: trade.counterpart,
                  terms: getViewerTerms(trade, viewerId),
                })
              }
            />
          )}
          {actions.includes("decline") && (
            <Button
              {...buttonProps}
              variant="danger"
              label="Decline"
              busy={rejection.isPending}
              onPress={() =>
                confirmClosing("Decline offer", () => rejection.mutate({ params, body }))
              }
            />
          )}
        </Row>
      )}
      {actions.includes("complete") && (
        <Button
          {...buttonProps}
          label="Mark Completed"
          busy={completion.isPending}
          onPress={() => completion.mutate({ params })}
          style={{ width: trade.meetup ? undefined : "100%" }}
        />
      )}
      {actions.includes("arrangeMeetup") && !trade.meetup && (
        <Button
          {...buttonProps}
          variant="outlined"
          icon="calendar-outline"
          label="Plan a meetup"
          onPress={() => navigation.navigate("Meetup", { trade })}
        />
      )}
      {actions.includes("cancel") && (
        <Button
          {...buttonProps}
          variant="outlined"
          label="Cancel"
          busy={cancellation.isPending}
          onPress={() => confirmClosing("Cancel trade", () => cancellation.mutate({ params }))}
        />
      )}
    </Row>
  );
}
