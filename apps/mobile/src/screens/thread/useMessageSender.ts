import { useAtomValue, useSetAtom } from "jotai";
import { outboxAtom, type OutgoingMessage } from "../../state/chat";
import { isOfflineAtom, openConnectionAtom } from "../../state/connection";

interface MessageSender {
  canSend: boolean;
  /** Keeps the message in the outbox until the server returns it. A resend reuses its `clientId`. */
  sendMessage(message: OutgoingMessage): void;
  discardMessage(message: OutgoingMessage): void;
}

export function useMessageSender(): MessageSender {
  const connection = useAtomValue(openConnectionAtom);
  const isOffline = useAtomValue(isOfflineAtom);
  const setOutbox = useSetAtom(outboxAtom);

  function discardMessage({ clientId }: OutgoingMessage): void {
    setOutbox((outbox) => outbox.filter((message) => message.clientId !== clientId));
  }

  function sendMessage({ clientId, threadId, text }: OutgoingMessage): void {
    const message = { clientId, threadId, text };
    discardMessage(message);
    setOutbox((outbox) => [...outbox, message]);
    connection?.sendEvent({ type: "message.send", data: message });
  }

  return { canSend: connection !== null && !isOffline, sendMessage, discardMessage };
}
