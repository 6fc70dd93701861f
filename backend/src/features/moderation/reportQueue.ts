import type { Page, ReportGroup, ReportQueueStatus, ReportTarget } from "@overfence/contract";
import { NotFoundError } from "../../platform/httpError";
import { mapPage, selectPage } from "../../platform/pagination";
import type { Queries, StoredRow } from "../../platform/queries";
import { formatTimestamp } from "../../platform/time";
import { findUserStatus, getPublicUser } from "../accounts/users";
import { getListingRecord, type HideSource } from "../listings/repository";

export interface ReportRecord extends ReportTarget {
  id: string;
  targetUserId: string;
  status: ReportQueueStatus | "dismissed";
  title: string;
  text: string;
  createdAt: number;
}

/** Throws a 404 for a report about `moderatorId`, whose content could identify the reporter. */
export function getReportRecord(
  queries: Queries,
  moderatorId: string,
  reportId: string,
): ReportRecord {
  const report = queries.getRow<ReportRecord>(
    `SELECT id, target_type AS targetType, target_id AS targetId, target_user_id AS targetUserId,
       status, snapshot_title AS title, snapshot_text AS text, created_at AS createdAt
     FROM reports WHERE id = @reportId AND target_user_id <> @moderatorId`,
    { moderatorId, reportId },
  );
  if (!report) throw new NotFoundError("report");
  return report;
}

/** Returns null unless the target is a hidden listing. */
export function findHideSource(
  queries: Queries,
  { targetType, targetId }: ReportTarget,
): HideSource | null {
  return targetType === "listing" ? getListingRecord(queries, targetId).hiddenBy : null;
}

function buildReportGroup(queries: Queries, firstReport: ReportRecord): ReportGroup {
  const { id, targetType, targetId, targetUserId, title, text } = firstReport;
  const photoUrls = queries.getValues<string>(
    "SELECT url FROM report_photos WHERE report_id = @id ORDER BY photo_index",
    { id },
  );
  const reportRows = queries.getRows<StoredRow<ReportGroup["reports"][number]>>(
    `SELECT reason, detail, created_at AS createdAt FROM reports
     WHERE status = @status AND target_type = @targetType AND target_id = @targetId
     ORDER BY created_at`,
    firstReport,
  );
  return {
    id,
    targetType,
    targetId,
    content: { title, text, photoUrls },
    targetUser: getPublicUser(queries, targetUserId),
    listingHidden: findHideSource(queries, firstReport) !== null,
    userSuspended: findUserStatus(queries, targetUserId) === "suspended",
    reports: reportRows.map((row) => ({ ...row, createdAt: formatTimestamp(row.createdAt) })),
    createdAt: formatTimestamp(firstReport.createdAt),
  };
}

export function listReportGroups(
  queries: Queries,
  moderatorId: string,
  status: ReportQueueStatus,
  cursor?: string,
): Page<ReportGroup> {
  // Beside min(), SQLite takes a bare column from the row that holds the minimum.
  const page = selectPage(
    queries,
    `SELECT id, min(created_at) AS sortKey FROM reports
     WHERE status = @status AND target_user_id <> @moderatorId
     GROUP BY target_type, target_id`,
    { moderatorId, status },
    cursor,
  );
  return mapPage(page, ({ id }) =>
    buildReportGroup(queries, getReportRecord(queries, moderatorId, id)),
  );
}
