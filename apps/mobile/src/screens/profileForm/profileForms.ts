import { areaSchema, profileFields } from "@overfence/contract";
import { object, type InferType } from "yup";

export const identityFormSchema = object({
  displayName: profileFields.displayName.defined(),
  avatarUrl: profileFields.avatarUrl.defined(),
});

export const homeAreaFormSchema = object({
  area: areaSchema.default(undefined).required("Choose your home area."),
  radiusKm: profileFields.radiusKm.required(),
});

export const profileSetupFormSchema = identityFormSchema
  .concat(homeAreaFormSchema)
  .shape({ acceptedRules: profileFields.acceptedRules.required() });

export type IdentityValues = InferType<typeof identityFormSchema>;
export type HomeAreaValues = InferType<typeof homeAreaFormSchema>;
export type ProfileSetupValues = InferType<typeof profileSetupFormSchema>;
