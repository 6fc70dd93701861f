import {
  blockUserEndpoint,
  createReportEndpoint,
  dismissReportsEndpoint,
  hideListingEndpoint,
  listBlockedUsersEndpoint,
  listReportsEndpoint,
  reinstateUserEndpoint,
  suspendUserEndpoint,
  unblockUserEndpoint,
  unhideListingEndpoint,
} from "@overfence/contract";
import type { FastifyInstance } from "fastify";
import { registerRoute, registerTransactionRoute } from "../../platform/registerRoute";
import { listBlockedUsers } from "../accounts/blocks";
import { blockUser, unblockUser } from "./blockUser";
import { createReport } from "./createReport";
import { getReportRecord, listReportGroups } from "./reportQueue";
import {
  dismissReports,
  hideReportedListing,
  reinstateReportedUser,
  suspendReportedUser,
  unhideReportedListing,
} from "./reviewReports";

const REVIEW_ACTIONS = [
  { endpoint: dismissReportsEndpoint, runAction: dismissReports },
  { endpoint: hideListingEndpoint, runAction: hideReportedListing },
  { endpoint: unhideListingEndpoint, runAction: unhideReportedListing },
  { endpoint: suspendUserEndpoint, runAction: suspendReportedUser },
  { endpoint: reinstateUserEndpoint, runAction: reinstateReportedUser },
];

export function registerModerationRoutes(app: FastifyInstance): void {
  const { database } = app.context;

  registerTransactionRoute(app, blockUserEndpoint, (transaction, { userId, params }) =>
    blockUser(transaction, userId, params.userId),
  );
  registerTransactionRoute(app, unblockUserEndpoint, (transaction, { userId, params }) =>
    unblockUser(transaction, userId, params.userId),
  );
  registerRoute(app, listBlockedUsersEndpoint, ({ userId, query }) =>
    listBlockedUsers(database, userId, query.cursor),
  );

  registerTransactionRoute(
    app,
    createReportEndpoint,
    (transaction, { userId, body }) => createReport(transaction, userId, body),
    { rateLimit: "reports" },
  );
  registerRoute(app, listReportsEndpoint, ({ userId, query }) =>
    listReportGroups(database, userId, query.status ?? "open", query.cursor),
  );
  for (const { endpoint, runAction } of REVIEW_ACTIONS) {
    registerTransactionRoute(app, endpoint, (transaction, { userId, params }) =>
      runAction(transaction, getReportRecord(transaction, userId, params.id)),
    );
  }
}
