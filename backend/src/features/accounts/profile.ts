import { isProfileComplete, type Area, type ProfileChanges, type User } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { HttpError, NotFoundError } from "../../platform/httpError";
import type { Queries, StoredRow } from "../../platform/queries";
import { formatTimestamp } from "../../platform/time";
import { encodeGeohash } from "../places/geohash";

/** A User without the server-wide `currency`. */
export type Profile = Omit<User, "currency">;

export interface HomeArea extends Area {
  radiusKm: number;
}

const COLUMNS_BY_FIELD = {
  displayName: "display_name",
  avatarUrl: "avatar_url",
  areaLabel: "area_label",
  lat: "lat",
  lng: "lng",
  radiusKm: "radius_km",
  theme: "theme",
  showSaves: "show_saves",
  notifyMatches: "notify_matches",
  notifyTrades: "notify_trades",
  notifyMessages: "notify_messages",
  notifyEmail: "notify_email",
  pushToken: "push_token",
} satisfies Record<Exclude<keyof ProfileChanges, "acceptedRules">, string>;

const EDITABLE_COLUMNS = Object.entries(COLUMNS_BY_FIELD)
  .map(([field, column]) => `${column} AS ${field}`)
  .join(", ");

function createIncompleteProfileError(): HttpError {
  return new HttpError(
    409,
    "profile_incomplete",
    "Add your name and area, and agree to the community rules first.",
  );
}

export function getProfile(queries: Queries, userId: string): Profile {
  const row = queries.getRow<StoredRow<Omit<Profile, "geohash">>>(
    `SELECT id, email, status, ${EDITABLE_COLUMNS}, is_moderator AS isModerator,
       completed_trades AS completedTrades, accepted_rules_at IS NOT NULL AS acceptedRules,
       show_saves IS NOT NULL AS showSavesAnswered, created_at AS createdAt
     FROM users WHERE id = @userId`,
    { userId },
  );
  if (!row) throw new NotFoundError("account");
  const { lat, lng } = row;
  return {
    ...row,
    geohash: lat === null || lng === null ? null : encodeGeohash({ lat, lng }),
    isModerator: Boolean(row.isModerator),
    acceptedRules: Boolean(row.acceptedRules),
    showSaves: Boolean(row.showSaves),
    showSavesAnswered: Boolean(row.showSavesAnswered),
    notifyMatches: Boolean(row.notifyMatches),
    notifyTrades: Boolean(row.notifyTrades),
    notifyMessages: Boolean(row.notifyMessages),
    notifyEmail: Boolean(row.notifyEmail),
    createdAt: formatTimestamp(row.createdAt),
  };
}

export function getHomeArea(queries: Queries, userId: string): HomeArea {
  const homeArea = queries.getRow<HomeArea>(
    `SELECT lat, lng, area_label AS areaLabel, radius_km AS radiusKm
     FROM users WHERE id = @userId AND lat IS NOT NULL`,
    { userId },
  );
  if (!homeArea) throw createIncompleteProfileError();
  return homeArea;
}

export function assertProfileComplete(queries: Queries, userId: string): void {
  if (!isProfileComplete(getProfile(queries, userId))) throw createIncompleteProfileError();
}

export function updateProfile(
  transaction: Transaction,
  userId: string,
  changes: ProfileChanges,
): void {
  for (const [field, column] of Object.entries(COLUMNS_BY_FIELD)) {
    const value = changes[field as keyof ProfileChanges];
    if (value === undefined) continue;
    transaction.execute(`UPDATE users SET ${column} = @value WHERE id = @userId`, {
      userId,
      value: typeof value === "boolean" ? Number(value) : value,
    });
  }
  if (changes.acceptedRules) {
    transaction.execute(
      "UPDATE users SET accepted_rules_at = @now WHERE id = @userId AND accepted_rules_at IS NULL",
      { userId, now: transaction.now },
    );
  }
}
