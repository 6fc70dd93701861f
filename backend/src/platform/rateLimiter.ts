import { RateLimiterMemory, type RateLimiterRes } from "rate-limiter-flexible";
import { HttpError } from "./httpError";
import { HOUR_MS, MINUTE_MS } from "./time";

/** Each key is also the noun in the limit's message. */
export const RATE_LIMITS = {
  requests: { maxCount: 600, windowMs: MINUTE_MS },
  messages: { maxCount: 60, windowMs: MINUTE_MS },
  uploads: { maxCount: 300, windowMs: HOUR_MS },
  listings: { maxCount: 100, windowMs: HOUR_MS },
  drafts: { maxCount: 120, windowMs: HOUR_MS },
  offers: { maxCount: 100, windowMs: HOUR_MS },
  reports: { maxCount: 30, windowMs: HOUR_MS },
};

export type RateLimitName = keyof typeof RATE_LIMITS;

export interface RateLimiter {
  /** Counts one use by `clientKey`, and rejects with a 429 past the limit. */
  consumeQuota(limitName: RateLimitName, clientKey: string): Promise<void>;
}

export function createRateLimiter(): RateLimiter {
  const limiters: Partial<Record<RateLimitName, RateLimiterMemory>> = {};
  return {
    async consumeQuota(limitName, clientKey) {
      const { maxCount, windowMs } = RATE_LIMITS[limitName];
      limiters[limitName] ??= new RateLimiterMemory({
        points: maxCount,
        duration: windowMs / 1000,
      });
      await limiters[limitName].consume(clientKey).catch(({ msBeforeNext }: RateLimiterRes) => {
        const minuteCount = Math.ceil(msBeforeNext / MINUTE_MS);
        const delayText = minuteCount > 1 ? `${minuteCount} minutes` : "a minute";
        throw new HttpError(
          429,
          "rate_limited",
          `That's too many ${limitName} for now. Try again in ${delayText}.`,
        );
      });
    },
  };
}
