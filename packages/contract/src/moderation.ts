import { array, boolean, object, string, type InferType } from "yup";
import { publicUserSchema } from "./accounts";
import { defineEndpoint } from "./endpoint";
import {
  createEnumSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  okSchema,
  pageQuerySchema,
  timestampSchema,
} from "./fields";

export const REPORT_DETAIL_MAX_LENGTH = 1000;
export const REPORT_REASONS = ["scam", "prohibited", "offensive", "no_show", "other"] as const;
const REPORT_TARGET_TYPES = ["listing", "user", "message"] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

const reportTargetSchema = object({
  targetType: createEnumSchema(REPORT_TARGET_TYPES).required(),
  targetId: idSchema,
});
const reportReasonSchema = createEnumSchema(REPORT_REASONS).required("Choose a reason.");

export const reportInputSchema = reportTargetSchema.shape({
  reason: reportReasonSchema,
  detail: createTextSchema({
    label: "Details",
    maxLength: REPORT_DETAIL_MAX_LENGTH,
    multiline: true,
  }).nullable(),
});

/** The reported content as it was when it was reported. */
const reportSnapshotSchema = object({
  title: string().defined(),
  text: string().defined(),
  photoUrls: array(string().required()).required(),
});

/** All reports of one status on one target. `id` is that of the oldest. */
const reportGroupSchema = reportTargetSchema.shape({
  id: idSchema,
  content: reportSnapshotSchema,
  targetUser: publicUserSchema,
  listingHidden: boolean().required(),
  userSuspended: boolean().required(),
  reports: array(
    object({
      reason: reportReasonSchema,
      detail: string().nullable().defined(),
      createdAt: timestampSchema,
    }),
  ).required(),
  createdAt: timestampSchema,
});

export type ReportTarget = InferType<typeof reportTargetSchema>;
export type ReportInput = InferType<typeof reportInputSchema>;
export type ReportSnapshot = InferType<typeof reportSnapshotSchema>;
export type ReportGroup = InferType<typeof reportGroupSchema>;
export type ReportQueueStatus = "open" | "actioned";

export const createReportEndpoint = defineEndpoint({
  method: "POST",
  url: "/reports",
  summary: "Report a listing, user or message",
  access: "authenticated",
  bodySchema: reportInputSchema,
  responseSchema: okSchema,
});

export const listReportsEndpoint = defineEndpoint({
  method: "GET",
  url: "/moderation/reports",
  summary: "List reports grouped by target, newest first; status defaults to open",
  access: "moderator",
  querySchema: pageQuerySchema.shape({
    status: createEnumSchema<ReportQueueStatus>(["open", "actioned"]),
  }),
  responseSchema: createPageSchema(reportGroupSchema),
});

const moderatorAction = { method: "POST", access: "moderator", responseSchema: okSchema } as const;

export const dismissReportsEndpoint = defineEndpoint({
  ...moderatorAction,
  url: "/moderation/reports/:id/dismiss",
  summary: "Dismiss every open report on the target and clear an automatic hide",
});

export const hideListingEndpoint = defineEndpoint({
  ...moderatorAction,
  url: "/moderation/reports/:id/hide",
  summary: "Hide the reported listing and cancel its trades",
});

export const unhideListingEndpoint = defineEndpoint({
  ...moderatorAction,
  url: "/moderation/reports/:id/unhide",
  summary: "Undo the hiding of the reported listing",
});

export const suspendUserEndpoint = defineEndpoint({
  ...moderatorAction,
  url: "/moderation/reports/:id/suspend",
  summary: "Suspend the author of the reported content and cancel their trades",
});

export const reinstateUserEndpoint = defineEndpoint({
  ...moderatorAction,
  url: "/moderation/reports/:id/reinstate",
  summary: "Undo the suspension of the author of the reported content",
});
