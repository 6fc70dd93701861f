import type { ReportReason, ReportTargetType } from "@overfence/contract";

export const REASON_LABELS: Record<ReportReason, string> = {
  scam: "Scam",
  prohibited: "Not allowed here",
  offensive: "Offensive",
  no_show: "Didn't show up",
  other: "Something else",
};

export const TARGET_LABELS: Record<ReportTargetType, string> = {
  listing: "listing",
  user: "person",
  message: "message",
};
