import { atom } from "jotai";
import { atomWithReset } from "jotai/utils";

export interface OutgoingMessage {
  clientId: string;
  threadId: string;
  text: string;
  /** Set when sending failed. The user decides whether to resend. */
  errorMessage?: string;
}

/** Messages that the server has not acknowledged. */
export const outboxAtom = atomWithReset<OutgoingMessage[]>([]);

/** The message field's text by thread id. */
export const composerTextsAtom = atomWithReset<Record<string, string>>({});

/** The thread that is on screen while the app is in the foreground. */
export const visibleThreadIdAtom = atom<string | null>(null);

export function markOutboxFailed(outbox: OutgoingMessage[]): OutgoingMessage[] {
  return outbox.map((message) => ({ errorMessage: "Not sent.", ...message }));
}
