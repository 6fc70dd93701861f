import { randomUUID } from "node:crypto";
import type { ReportInput, ReportSnapshot, ReportTarget } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { HttpError, NotFoundError } from "../../platform/httpError";
import type { Queries } from "../../platform/queries";
import { assertProfileComplete } from "../accounts/profile";
import { findUserStatus, getPublicUser } from "../accounts/users";
import { hideListing } from "../deactivation/listingAvailability";
import { listPhotoUrls } from "../listings/photos";
import { getListingRecord } from "../listings/repository";

interface ReportedContent extends ReportSnapshot {
  authorId: string;
}

const AUTOMATIC_HIDE_REPORTER_COUNT = 3;

function readListingContent(queries: Queries, listingId: string): ReportedContent {
  const { ownerId, title, description, lookingFor, status } = getListingRecord(queries, listingId);
  if (status === "deleted") throw new NotFoundError("listing");
  const text = [description, lookingFor && `Looking for: ${lookingFor}`].filter(Boolean).join("\n");
  return { authorId: ownerId, title, text, photoUrls: listPhotoUrls(queries, listingId) };
}

function readUserContent(queries: Queries, userId: string): ReportedContent {
  const { displayName, avatarUrl } = getPublicUser(queries, userId);
  return {
    authorId: userId,
    title: displayName,
    text: "",
    photoUrls: avatarUrl ? [avatarUrl] : [],
  };
}

function readMessageContent(
  queries: Queries,
  messageId: string,
  reporterId: string,
): ReportedContent {
  const message = queries.getRow<{ authorId: string; text: string }>(
    `SELECT sender_id AS authorId, text FROM messages JOIN thread_members USING (thread_id)
     WHERE id = @messageId AND user_id = @reporterId AND sender_id IS NOT NULL`,
    { messageId, reporterId },
  );
  if (!message) throw new NotFoundError("message");
  return { ...message, title: "", photoUrls: [] };
}

function readReportedContent(
  queries: Queries,
  reporterId: string,
  { targetType, targetId }: ReportTarget,
): ReportedContent {
  switch (targetType) {
    case "listing":
      return readListingContent(queries, targetId);
    case "user":
      return readUserContent(queries, targetId);
    case "message":
      return readMessageContent(queries, targetId, reporterId);
  }
}

function countOpenReports(queries: Queries, target: ReportTarget): number {
  const reportCount = queries.getValue<number>(
    `SELECT count(*) FROM reports
     WHERE status = 'open' AND target_type = @targetType AND target_id = @targetId`,
    target,
  );
  return reportCount ?? 0;
}

/** Does nothing when `reporterId` already has an open report on the target. */
export function createReport(
  transaction: Transaction,
  reporterId: string,
  input: ReportInput,
): void {
  assertProfileComplete(transaction, reporterId);
  const content = readReportedContent(transaction, reporterId, input);
  if (content.authorId === reporterId) {
    throw new HttpError(422, "invalid_target", "You can't report yourself.");
  }
  if (findUserStatus(transaction, content.authorId) === "deleting") {
    throw new NotFoundError("person");
  }

  const reportId = randomUUID();
  const detail = input.detail || null;
  const insertedRowCount = transaction.execute(
    `INSERT INTO reports (id, reporter_id, target_type, target_id, target_user_id, reason, detail,
       snapshot_title, snapshot_text, created_at)
     VALUES (@reportId, @reporterId, @targetType, @targetId, @authorId, @reason, @detail,
       @title, @text, @now)
     ON CONFLICT DO NOTHING`,
    { ...input, ...content, detail, reportId, reporterId, now: transaction.now },
  );
  if (insertedRowCount === 0) return;

  for (const [photoIndex, url] of content.photoUrls.entries()) {
    const photo = { reportId, photoIndex, url };
    transaction.execute("INSERT INTO report_photos VALUES (@reportId, @photoIndex, @url)", photo);
  }
  const isAtThreshold = countOpenReports(transaction, input) >= AUTOMATIC_HIDE_REPORTER_COUNT;
  if (input.targetType === "listing" && isAtThreshold) {
    hideListing(transaction, input.targetId, "reports");
  }
}
