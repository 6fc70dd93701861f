import type { Transaction } from "../../platform/database";
import { eraseProfile } from "../accounts/users";
import { revokeCredentials } from "../auth/credentials";
import { eraseUserBadges } from "../badges/badges";
import { eraseUserMessages } from "../chat/messages";
import { eraseListingContents, listOwnedListingIds } from "../listings/repository";
import { recomputeUserMatches } from "../matching/recomputeMatch";
import { eraseUserSaves } from "../matching/saves";
import { eraseUserNotifications } from "../notifications/notifications";
import { cancelUserTrades } from "../trades/closeTrades";
import { eraseUserMeetups } from "../trades/meetups";
import { eraseOfferNotes } from "../trades/offers";
import { deleteListing } from "./listingAvailability";

/** Erases all that other users could read. `purgeDeletedAccounts` later removes the rest. */
export function deleteAccount(transaction: Transaction, userId: string): void {
  revokeCredentials(transaction, userId);
  // Texts go before the trades are cancelled, so that the resulting events carry none of them.
  eraseProfile(transaction, userId);
  eraseUserNotifications(transaction, userId);
  eraseUserMessages(transaction, userId);
  eraseOfferNotes(transaction, userId);
  eraseUserMeetups(transaction, userId);
  eraseUserBadges(transaction, userId);

  // The recomputation finds the affected pairs through the saves, so it precedes their removal.
  recomputeUserMatches(transaction, userId);
  eraseUserSaves(transaction, userId);

  cancelUserTrades(transaction, userId);
  for (const listingId of listOwnedListingIds(transaction, userId)) {
    deleteListing(transaction, userId, listingId);
  }
  eraseListingContents(transaction, userId);
}
