import type { InferType } from "yup";
import { publicUserSchema } from "./accounts";
import { defineEndpoint } from "./endpoint";
import { createPageSchema, idSchema, okSchema, pageQuerySchema, timestampSchema } from "./fields";

/** A block, with the public profile of the user `blockedId`. */
const blockedUserSchema = publicUserSchema.shape({
  blockerId: idSchema,
  blockedId: idSchema,
  createdAt: timestampSchema,
});

export type BlockedUser = InferType<typeof blockedUserSchema>;

export const blockUserEndpoint = defineEndpoint({
  method: "PUT",
  url: "/blocks/:userId",
  summary: "Block a user, which cancels the trades and ends the match between the two",
  access: "authenticated",
  responseSchema: okSchema,
});

export const unblockUserEndpoint = defineEndpoint({
  method: "DELETE",
  url: "/blocks/:userId",
  summary: "Remove a block",
  access: "authenticated",
  responseSchema: okSchema,
});

export const listBlockedUsersEndpoint = defineEndpoint({
  method: "GET",
  url: "/blocks",
  summary: "List the users that the caller has blocked",
  access: "authenticated",
  querySchema: pageQuerySchema,
  responseSchema: createPageSchema(blockedUserSchema),
});
