import type {
  Area,
  Category,
  Condition,
  Listing,
  ListingInput,
  ListingType,
} from "@overfence/contract";
import type { PhotoFile } from "../../services/photos";

export interface ComposerPhoto extends PhotoFile {
  /** The upload's URL, or null until the upload has finished. */
  url: string | null;
}

/** The fields that Draft with AI can fill. */
export interface DraftableFields {
  title: string;
  description: string;
  category: Category | null;
  condition: Condition;
}

export interface ComposerValues extends DraftableFields {
  type: ListingType;
  lookingFor: string;
  area: Area | null;
  /** The first one is the cover. */
  photos: ComposerPhoto[];
  hint: string;
  itemName: string;
  /** The values that Draft with AI last wrote. A field that still has its value is unedited. */
  draftedFields: Partial<DraftableFields> | null;
  /** True once a publish request was sent, because its response may have been lost. */
  publishAttempted: boolean;
  /** True from opening the picker until its photos are imported. Marks the draft to reopen after a kill. */
  awaitingPicker: boolean;
}

export interface ListingDraft {
  /** Also the `clientId` of the publish request. */
  id: string;
  values: ComposerValues;
}

export const EMPTY_FIELDS: DraftableFields = {
  title: "",
  description: "",
  category: null,
  condition: "n/a",
};

export function createEmptyValues(area: Area | null): ComposerValues {
  return {
    ...EMPTY_FIELDS,
    type: "item",
    lookingFor: "",
    area,
    photos: [],
    hint: "",
    itemName: "",
    draftedFields: null,
    publishAttempted: false,
    awaitingPicker: false,
  };
}

export function convertToValues(listing: Listing): ComposerValues {
  const { type, title, description, category, condition, lat, lng, areaLabel } = listing;
  const area = lat === undefined || lng === undefined ? null : { lat, lng, areaLabel };
  const photos = listing.photoUrls.map((url) => ({ fileName: url, uri: url, url }));
  return {
    ...createEmptyValues(area),
    type,
    title,
    description,
    category,
    condition,
    lookingFor: listing.lookingFor ?? "",
    photos,
  };
}

/** Expects validated values whose uploads have finished. */
export function convertToListingInput(values: ComposerValues): ListingInput {
  const { type, title, description, condition, lookingFor, area } = values;
  return {
    ...area,
    type,
    title,
    description,
    condition,
    lookingFor,
    category: values.category ?? "other",
    photoUrls: values.photos.flatMap(({ url }) => url ?? []),
    aiDrafted: values.draftedFields !== null,
  };
}

/** Returns false for a published listing's photo, which exists only on the server. */
export function hasLocalFile(photo: ComposerPhoto): boolean {
  return photo.uri !== photo.url;
}

/** Returns true when the form has text or photos, or is waiting for photos from the picker. */
export function hasContent(values: ComposerValues): boolean {
  const texts = [values.title, values.description, values.lookingFor, values.hint];
  return (
    values.awaitingPicker || values.photos.length > 0 || texts.some((text) => text.trim() !== "")
  );
}
