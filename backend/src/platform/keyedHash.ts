import { createHmac } from "node:crypto";
import type { Queries } from "./queries";

/** Returns an HMAC of `value` under this server's key. `purpose` separates the hash's uses. */
export function computeKeyedHash(queries: Queries, purpose: string, value: string): string {
  const key = queries.getValue<Buffer>("SELECT value FROM secrets WHERE name = 'hmac_key'");
  if (!key) throw new Error('Table secrets has no row with name "hmac_key"');
  return createHmac("sha256", key).update(`${purpose}:${value}`).digest("base64url");
}
