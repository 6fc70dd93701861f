import { boolean, object, type InferType } from "yup";
import { defineEndpoint } from "./endpoint";
import { createEnumSchema, createPageSchema, idSchema, timestampSchema } from "./fields";

export const BADGE_CODES = [
  "first_listing",
  "first_trade",
  "five_trades",
  "twenty_trades",
  "skill_sharer",
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

export const badgeCodeSchema = createEnumSchema(BADGE_CODES).required();

const badgeSchema = object({
  userId: idSchema,
  code: badgeCodeSchema,
  earnedAt: timestampSchema,
  celebrated: boolean().required(),
});

export type Badge = InferType<typeof badgeSchema>;

export const listBadgesEndpoint = defineEndpoint({
  method: "GET",
  url: "/badges",
  summary: "List the badges that the signed-in user has earned, oldest first",
  access: "authenticated",
  responseSchema: createPageSchema(badgeSchema),
});

export const markBadgeCelebratedEndpoint = defineEndpoint({
  method: "POST",
  url: "/badges/:code/celebrated",
  summary: "Record that a badge's celebration has played",
  access: "authenticated",
  responseSchema: createPageSchema(badgeSchema),
});
