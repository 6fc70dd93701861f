import { boolean, number, object, string, type InferType } from "yup";
import { defineEndpoint } from "./endpoint";
import { createEnumSchema, createTextSchema, idSchema, okSchema, timestampSchema } from "./fields";
import { areaLabelSchema, latitudeSchema, longitudeSchema, radiusKmSchema } from "./places";

export const DISPLAY_NAME_MAX_LENGTH = 30;
export const DELETED_USER_NAME = "Deleted user";

const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** All that one user may see of another. */
export const publicUserSchema = object({
  id: idSchema,
  displayName: string().required(),
  avatarUrl: string().nullable().defined(),
});

export const userSchema = object({
  id: idSchema,
  email: string().required(),
  displayName: string().nullable().defined(),
  avatarUrl: string().nullable().defined(),
  areaLabel: string().nullable().defined(),
  lat: number().nullable().defined(),
  lng: number().nullable().defined(),
  geohash: string().nullable().defined(),
  radiusKm: number().required(),
  theme: createEnumSchema(THEME_PREFERENCES).required(),
  isModerator: boolean().required(),
  status: createEnumSchema(["active", "suspended", "deleting"]).required(),
  completedTrades: number().required(),
  acceptedRules: boolean().required(),
  showSaves: boolean().required(),
  /** False until `showSaves` is first set, so that the app asks once. */
  showSavesAnswered: boolean().required(),
  notifyMatches: boolean().required(),
  notifyTrades: boolean().required(),
  notifyMessages: boolean().required(),
  notifyEmail: boolean().required(),
  pushToken: string().nullable().defined(),
  /** The server's ISO 4217 currency code. */
  currency: string().required(),
  createdAt: timestampSchema,
});

export const profileFields = {
  displayName: createTextSchema({
    label: "Your name",
    minLength: 2,
    maxLength: DISPLAY_NAME_MAX_LENGTH,
  }),
  avatarUrl: string().max(300).nullable(),
  areaLabel: areaLabelSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusKm: radiusKmSchema,
  theme: createEnumSchema(THEME_PREFERENCES),
  showSaves: boolean(),
  acceptedRules: boolean().oneOf([true], "Please agree to the community rules to continue."),
  notifyMatches: boolean(),
  notifyTrades: boolean(),
  notifyMessages: boolean(),
  notifyEmail: boolean(),
  pushToken: string().max(300).nullable(),
};

const profileChangesSchema = object(profileFields);

export type PublicUser = InferType<typeof publicUserSchema>;
export type User = InferType<typeof userSchema>;
export type ProfileChanges = InferType<typeof profileChangesSchema>;

export function isProfileComplete(
  user: Pick<User, "displayName" | "lat" | "acceptedRules">,
): boolean {
  return user.displayName !== null && user.lat !== null && user.acceptedRules;
}

export const getCurrentUserEndpoint = defineEndpoint({
  method: "GET",
  url: "/me",
  summary: "Get the signed-in user",
  access: "session",
  responseSchema: userSchema,
});

export const updateProfileEndpoint = defineEndpoint({
  method: "PATCH",
  url: "/me",
  summary: "Change any of the signed-in user's profile fields and settings",
  access: "authenticated",
  bodySchema: profileChangesSchema,
  responseSchema: userSchema,
});

export const deleteAccountEndpoint = defineEndpoint({
  method: "DELETE",
  url: "/me",
  summary: "Delete the signed-in user's account and schedule the purge of its data",
  access: "session",
  responseSchema: okSchema,
});
