import type { Area, AvailabilityStatus, Listing } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { NotFoundError } from "../../platform/httpError";
import type { Queries, StoredRow } from "../../platform/queries";
import { createLocationColumns } from "./locationColumns";

export type TradingStatus = Exclude<AvailabilityStatus, "hidden">;
export type HideSource = "reports" | "moderator";

export type ListingContent = Area &
  Pick<
    Listing,
    "type" | "title" | "description" | "category" | "condition" | "lookingFor" | "aiDrafted"
  >;

export interface ListingRecord extends ListingContent {
  id: string;
  ownerId: string;
  cell: number;
  status: AvailabilityStatus;
  tradingStatus: TradingStatus;
  hiddenBy: HideSource | null;
  createdAt: number;
  updatedAt: number;
}

export function findListingRecord(queries: Queries, listingId: string): ListingRecord | undefined {
  const row = queries.getRow<StoredRow<ListingRecord>>(
    `SELECT CAST(id AS TEXT) AS id, owner_id AS ownerId, type, title, description, category,
       condition, looking_for AS lookingFor, ai_drafted AS aiDrafted, lat, lng, cell,
       area_label AS areaLabel, status, trading_status AS tradingStatus, hidden_by AS hiddenBy,
       created_at AS createdAt, updated_at AS updatedAt
     FROM listings WHERE listings.id = @listingId`,
    { listingId },
  );
  // SQLite also matches "07" and "7.0" to the integer 7; only the canonical form is an id.
  return row?.id === listingId ? { ...row, aiDrafted: Boolean(row.aiDrafted) } : undefined;
}

export function getListingRecord(queries: Queries, listingId: string): ListingRecord {
  const listing = findListingRecord(queries, listingId);
  if (!listing) throw new NotFoundError("listing");
  return listing;
}

export function getOwnListingRecord(
  queries: Queries,
  ownerId: string,
  listingId: string,
): ListingRecord {
  const listing = getListingRecord(queries, listingId);
  if (listing.ownerId !== ownerId) throw new NotFoundError("listing");
  return listing;
}

export function findListingIdByClientId(
  queries: Queries,
  ownerId: string,
  clientId: string | null,
): string | undefined {
  return queries.getValue(
    "SELECT CAST(id AS TEXT) FROM listings WHERE owner_id = @ownerId AND client_id = @clientId",
    { ownerId, clientId },
  );
}

export function listOwnedListingIds(queries: Queries, ownerId: string): string[] {
  return queries.getValues("SELECT CAST(id AS TEXT) FROM listings WHERE owner_id = @ownerId", {
    ownerId,
  });
}

/** Returns the new listing's id. */
export function insertListing(
  transaction: Transaction,
  ownerId: string,
  clientId: string | null,
  content: ListingContent,
): string {
  const listingId = transaction.getValue<number>(
    `INSERT INTO listings (owner_id, client_id, type, title, description, category, condition,
       looking_for, ai_drafted, lat, lng, cell, pin_lat, pin_lng, area_label, created_at, updated_at)
     VALUES (@ownerId, @clientId, @type, @title, @description, @category, @condition,
       @lookingFor, @aiDrafted, @lat, @lng, @cell, @pinLat, @pinLng, @areaLabel, @now, @now)
     RETURNING id`,
    {
      ...content,
      ...createLocationColumns(content),
      aiDrafted: Number(content.aiDrafted),
      ownerId,
      clientId,
      now: transaction.now,
    },
  );
  return String(listingId);
}

/** The pin changes only when the cell does. */
export function updateListingContent(
  transaction: Transaction,
  listingId: string,
  content: ListingContent,
): void {
  transaction.execute(
    `UPDATE listings SET type = @type, title = @title, description = @description,
       category = @category, condition = @condition, looking_for = @lookingFor,
       ai_drafted = @aiDrafted, lat = @lat, lng = @lng, cell = @cell, area_label = @areaLabel,
       pin_lat = iif(cell = @cell, pin_lat, @pinLat), pin_lng = iif(cell = @cell, pin_lng, @pinLng),
       updated_at = @now
     WHERE id = @listingId`,
    {
      ...content,
      ...createLocationColumns(content),
      aiDrafted: Number(content.aiDrafted),
      listingId,
      now: transaction.now,
    },
  );
}

/** Keeps the rows, which offers reference, without their texts and locations. */
export function eraseListingContents(transaction: Transaction, ownerId: string): void {
  transaction.execute(
    `UPDATE listings SET title = '', description = '', looking_for = NULL, client_id = NULL,
       area_label = '', lat = 0, lng = 0, cell = 0, pin_lat = 0, pin_lng = 0
     WHERE owner_id = @ownerId`,
    { ownerId },
  );
}
