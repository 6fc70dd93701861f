import { SOCKET_CLOSE_SUSPENDED } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { HttpError } from "../../platform/httpError";
import { updateUserStatus } from "../accounts/users";
import { hideListing, unhideListing } from "../deactivation/listingAvailability";
import { recomputeUserMatches } from "../matching/recomputeMatch";
import { releaseUploads } from "../media/uploads";
import { cancelUserTrades } from "../trades/closeTrades";
import { findHideSource, type ReportRecord } from "./reportQueue";

/** Closes every open report on the target of `report`, and returns their ids. */
function closeOpenReports(
  transaction: Transaction,
  { targetType, targetId }: ReportRecord,
  status: "dismissed" | "actioned",
): string[] {
  return transaction.getValues(
    `UPDATE reports SET status = @status
     WHERE status = 'open' AND target_type = @targetType AND target_id = @targetId RETURNING id`,
    { targetType, targetId, status },
  );
}

function getReportedListingId(report: ReportRecord): string {
  if (report.targetType !== "listing")
    throw new HttpError(422, "invalid_target", "This report isn't about a listing.");
  return report.targetId;
}

export function dismissReports(transaction: Transaction, report: ReportRecord): void {
  for (const reportId of closeOpenReports(transaction, report, "dismissed")) {
    const photoUrls = transaction.getValues<string>(
      "DELETE FROM report_photos WHERE report_id = @reportId RETURNING url",
      { reportId },
    );
    releaseUploads(transaction, photoUrls);
  }
  if (findHideSource(transaction, report) === "reports")
    unhideListing(transaction, report.targetId);
}

export function hideReportedListing(transaction: Transaction, report: ReportRecord): void {
  hideListing(transaction, getReportedListingId(report), "moderator");
  closeOpenReports(transaction, report, "actioned");
}

export function unhideReportedListing(transaction: Transaction, report: ReportRecord): void {
  unhideListing(transaction, getReportedListingId(report));
}

export function suspendReportedUser(
  transaction: Transaction,
  report: ReportRecord,
  moderatorId: string,
): void {
  const userId = report.targetUserId;
  if (userId === moderatorId)
    throw new HttpError(422, "invalid_target", "You can't suspend yourself.");

  updateUserStatus(transaction, userId, "suspended");
  transaction.closeSockets(userId, SOCKET_CLOSE_SUSPENDED);
  cancelUserTrades(transaction, userId);
  recomputeUserMatches(transaction, userId);
  closeOpenReports(transaction, report, "actioned");
}

export function reinstateReportedUser(transaction: Transaction, report: ReportRecord): void {
  updateUserStatus(transaction, report.targetUserId, "active");
  recomputeUserMatches(transaction, report.targetUserId);
}
