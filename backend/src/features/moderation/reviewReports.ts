import { SOCKET_CLOSE_SUSPENDED } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { HttpError } from "../../platform/httpError";
import { updateUserStatus } from "../accounts/users";
import { hideListing, unhideListing } from "../deactivation/listingAvailability";
import { recomputeUserMatches } from "../matching/recomputeMatch";
import { releaseUploads } from "../media/uploads";
import { deleteCounterpartNotifications } from "../notifications/notifications";
import { cancelUserTrades } from "../trades/closeTrades";
import { findHideSource, type ReportRecord } from "./reportQueue";

/**
 * Sets the status of `report` and of every open report on its target, and returns their ids.
 * An action on a dismissed `report` thereby appears in the actioned queue, where it can be undone.
 */
function closeReports(
  transaction: Transaction,
  { id, targetType, targetId }: ReportRecord,
  status: "dismissed" | "actioned",
): string[] {
  return transaction.getValues(
    `UPDATE reports SET status = @status
     WHERE id = @id OR (status = 'open' AND target_type = @targetType AND target_id = @targetId)
     RETURNING id`,
    { id, targetType, targetId, status },
  );
}

function getReportedListingId(report: ReportRecord): string {
  if (report.targetType !== "listing") {
    throw new HttpError(422, "invalid_target", "This report isn't about a listing.");
  }
  return report.targetId;
}

export function dismissReports(transaction: Transaction, report: ReportRecord): void {
  // A repeated or stale request must not dismiss reports that the moderator has not seen.
  if (report.status !== "open") return;

  for (const reportId of closeReports(transaction, report, "dismissed")) {
    const photoUrls = transaction.getValues<string>(
      "DELETE FROM report_photos WHERE report_id = @reportId RETURNING url",
      { reportId },
    );
    releaseUploads(transaction, photoUrls);
  }
  if (findHideSource(transaction, report) === "reports") {
    unhideListing(transaction, report.targetId);
  }
}

export function hideReportedListing(transaction: Transaction, report: ReportRecord): void {
  hideListing(transaction, getReportedListingId(report), "moderator");
  closeReports(transaction, report, "actioned");
}

export function unhideReportedListing(transaction: Transaction, report: ReportRecord): void {
  unhideListing(transaction, getReportedListingId(report));
}

export function suspendReportedUser(transaction: Transaction, report: ReportRecord): void {
  const userId = report.targetUserId;
  updateUserStatus(transaction, userId, "suspended");
  transaction.closeSockets(userId, SOCKET_CLOSE_SUSPENDED);
  deleteCounterpartNotifications(transaction, userId);
  cancelUserTrades(transaction, userId);
  recomputeUserMatches(transaction, userId);
  closeReports(transaction, report, "actioned");
}

export function reinstateReportedUser(transaction: Transaction, report: ReportRecord): void {
  updateUserStatus(transaction, report.targetUserId, "active");
  recomputeUserMatches(transaction, report.targetUserId);
}
