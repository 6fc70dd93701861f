import type { Message, Trade } from "@overfence/contract";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useAtom } from "jotai";
import { useEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";
import { findLastContiguousSeq, useThreadMessages } from "../../api/chat";
import { QueryFallback } from "../../components/QueryFallback";
import { outboxAtom, type OutgoingMessage } from "../../state/chat";
import { GUTTER } from "../../theme/tokens";
import { MessageBubble, OutgoingBubble } from "./MessageBubble";
import { useMarkThreadRead } from "./useMarkThreadRead";

function removeAcknowledged(outbox: OutgoingMessage[], messages: Message[]): OutgoingMessage[] {
  return outbox.filter(
    (outgoing) => !messages.some(({ clientId }) => clientId === outgoing.clientId),
  );
}

export function MessageList({ trade }: { trade: Trade }): ReactNode {
  const { query, loadOlderMessages } = useThreadMessages(trade.threadId);
  const messages = query.data;
  const [outbox, setOutbox] = useAtom(outboxAtom);
  const listRef = useRef<FlashListRef<Message | OutgoingMessage>>(null);
  useMarkThreadRead(trade.threadId, messages && findLastContiguousSeq(messages));

  useEffect(() => {
    if (messages) setOutbox((currentOutbox) => removeAcknowledged(currentOutbox, messages));
  }, [messages, setOutbox]);

  const outgoingMessages = removeAcknowledged(outbox, messages ?? []).filter(
    ({ threadId }) => threadId === trade.threadId,
  );
  const lastOutgoingId = outgoingMessages.at(-1)?.clientId;
  useEffect(() => {
    if (lastOutgoingId) listRef.current?.scrollToEnd();
  }, [lastOutgoingId]);

  return (
    // The keyboard resizes the list, which would otherwise leave the last message out of view.
    <View style={{ flex: 1 }} onLayout={() => listRef.current?.scrollToEnd({ animated: false })}>
      <FlashList
        // Remounting when the messages arrive starts the list at its last one.
        key={messages ? "loaded" : "loading"}
        ref={listRef}
        data={[...(messages ?? []), ...outgoingMessages]}
        keyExtractor={(item) => ("seq" in item ? item.id : item.clientId)}
        renderItem={({ item }) => (
          <View style={{ paddingVertical: 3 }}>
            {"seq" in item ? (
              <MessageBubble message={item} trade={trade} />
            ) : (
              <OutgoingBubble message={item} />
            )}
          </View>
        )}
        ListEmptyComponent={<QueryFallback query={query} />}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: messages !== undefined,
          autoscrollToBottomThreshold: 0.3,
        }}
        onStartReached={loadOlderMessages}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingVertical: 8 }}
      />
    </View>
  );
}
