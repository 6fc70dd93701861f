import { number, object, string, type InferType } from "yup";
import { defineEndpoint } from "./endpoint";
import { createEnumSchema, createPageSchema, idSchema, okSchema, timestampSchema } from "./fields";

const NOTIFICATION_KINDS = ["match", "trade", "message", "moderation"] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const notificationTargetSchema = object({
  kind: createEnumSchema(NOTIFICATION_KINDS).required(),
  /** The other user's id for a match, the listing's for moderation, and otherwise the trade's. */
  targetId: idSchema,
});

const notificationSchema = notificationTargetSchema.shape({
  id: idSchema,
  title: string().required(),
  body: string().required(),
  createdAt: timestampSchema,
});

const unreadCountsSchema = object({ matches: number().required(), trades: number().required() });

export type NotificationTarget = InferType<typeof notificationTargetSchema>;
export type UserNotification = InferType<typeof notificationSchema>;
export type UnreadCounts = InferType<typeof unreadCountsSchema>;

export const listNotificationsEndpoint = defineEndpoint({
  method: "GET",
  url: "/notifications",
  summary: "List the latest unseen notifications that no device has shown yet",
  access: "authenticated",
  responseSchema: createPageSchema(notificationSchema),
});

export const markNotificationDeliveredEndpoint = defineEndpoint({
  method: "POST",
  url: "/notifications/:id/delivered",
  summary: "Record that a device has shown a notification",
  access: "authenticated",
  responseSchema: okSchema,
});

export const getUnreadCountsEndpoint = defineEndpoint({
  method: "GET",
  url: "/notifications/counts",
  summary: "Count the unseen matches, and the unread messages of all trades",
  access: "authenticated",
  responseSchema: unreadCountsSchema,
});

export const markMatchesSeenEndpoint = defineEndpoint({
  method: "POST",
  url: "/matches/seen",
  summary: "Mark every match notification as seen",
  access: "authenticated",
  responseSchema: okSchema,
});
