import type { Message, Page } from "@overfence/contract";
import { createPage } from "../../platform/pagination";
import type { Queries, StoredRow } from "../../platform/queries";
import { formatTimestamp } from "../../platform/time";

const MESSAGE_PAGE_SIZE = 50;
const SELECT_MESSAGES = `SELECT id, thread_id AS threadId, seq, sender_id AS senderId,
  client_id AS clientId, text, created_at AS createdAt FROM messages`;

function selectMessages(queries: Queries, clauses: string, parameters: object): Message[] {
  const rows = queries.getRows<StoredRow<Message>>(
    `${SELECT_MESSAGES} ${clauses} LIMIT ${MESSAGE_PAGE_SIZE + 1}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, createdAt: formatTimestamp(row.createdAt) }));
}

function createMessagePage(messages: Message[]): Page<Message> {
  return createPage(messages, ({ seq }) => String(seq), MESSAGE_PAGE_SIZE);
}

export function listMessagesAfter(queries: Queries, threadId: string, seq = 0): Page<Message> {
  return createMessagePage(
    selectMessages(queries, "WHERE thread_id = @threadId AND seq > @seq ORDER BY seq", {
      threadId,
      seq,
    }),
  );
}

export function listMessagesBefore(
  queries: Queries,
  threadId: string,
  seq = Number.MAX_SAFE_INTEGER,
): Page<Message> {
  return createMessagePage(
    selectMessages(queries, "WHERE thread_id = @threadId AND seq < @seq ORDER BY seq DESC", {
      threadId,
      seq,
    }),
  );
}

export function findMessageByClientId(
  queries: Queries,
  key: Pick<Message, "threadId" | "senderId" | "clientId">,
): Message | undefined {
  return selectMessages(
    queries,
    "WHERE sender_id = @senderId AND thread_id = @threadId AND client_id = @clientId",
    key,
  )[0];
}
