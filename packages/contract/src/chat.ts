import { number, object, string, type InferType } from "yup";
import { defineEndpoint } from "./endpoint";
import {
  clientIdSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  okSchema,
  timestampSchema,
} from "./fields";

export const MESSAGE_MAX_LENGTH = 2000;

const sequenceNumberSchema = number()
  .transform((value: unknown, input: unknown) => (input === "" ? undefined : value))
  .typeError("${path} must be a message's seq.")
  .integer()
  .min(0)
  .max(Number.MAX_SAFE_INTEGER);

const messageSchema = object({
  id: idSchema,
  threadId: idSchema,
  seq: number().required(),
  /** Null for a notice. */
  senderId: string().nullable().defined(),
  clientId: string().nullable().defined(),
  text: string().defined(),
  createdAt: timestampSchema,
});

export const messageInputSchema = object({
  threadId: idSchema,
  text: createTextSchema({
    label: "A message",
    minLength: 1,
    maxLength: MESSAGE_MAX_LENGTH,
    multiline: true,
  }).defined("A message can't be empty."),
  clientId: clientIdSchema,
});

export type Message = InferType<typeof messageSchema>;
export type MessageInput = InferType<typeof messageInputSchema>;

export const listMessagesEndpoint = defineEndpoint({
  method: "GET",
  url: "/threads/:id/messages",
  summary: "List the messages whose seq is greater than after, oldest first",
  access: "authenticated",
  querySchema: object({ after: sequenceNumberSchema, cursor: sequenceNumberSchema }),
  responseSchema: createPageSchema(messageSchema),
});

export const listMessageHistoryEndpoint = defineEndpoint({
  method: "GET",
  url: "/threads/:id/history",
  summary: "List messages newest first; nextCursor leads to older ones",
  access: "authenticated",
  querySchema: object({ cursor: sequenceNumberSchema }),
  responseSchema: createPageSchema(messageSchema),
});

export const markThreadReadEndpoint = defineEndpoint({
  method: "POST",
  url: "/threads/:id/read",
  summary: "Advance the caller's read position to seq",
  access: "authenticated",
  bodySchema: object({ seq: sequenceNumberSchema.required() }),
  responseSchema: okSchema,
});
