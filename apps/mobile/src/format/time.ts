import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { formatDistanceToNowStrict } from "date-fns/formatDistanceToNowStrict";
import { isToday } from "date-fns/isToday";

// Every function here formats an ISO 8601 timestamp in the device's time zone.

export function formatDateTime(timestamp: string): string {
  return format(timestamp, "EEE d MMM, HH:mm");
}

export function formatMessageTime(timestamp: string): string {
  return isToday(timestamp) ? format(timestamp, "HH:mm") : formatDateTime(timestamp);
}

export function formatAge(timestamp: string): string {
  // Also covers a timestamp in the future, which occurs when the device's clock is behind.
  if (differenceInMinutes(Date.now(), timestamp) < 1) return "just now";
  return formatDistanceToNowStrict(timestamp, { addSuffix: true });
}
