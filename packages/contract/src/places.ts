import { object, string, type InferType } from "yup";
import { defineEndpoint } from "./endpoint";
import { createPageSchema, createRangeSchema, createTextSchema } from "./fields";

export const UNNAMED_AREA_LABEL = "Countryside";
export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 50;
const RADIUS_MESSAGE = `Choose a whole number from ${MIN_RADIUS_KM} to ${MAX_RADIUS_KM} km.`;

export const radiusKmSchema = createRangeSchema(
  MIN_RADIUS_KM,
  MAX_RADIUS_KM,
  RADIUS_MESSAGE,
).integer(RADIUS_MESSAGE);
export const latitudeSchema = createRangeSchema(
  -90,
  90,
  "Latitude must be a number from -90 to 90.",
);
export const longitudeSchema = createRangeSchema(
  -180,
  180,
  "Longitude must be a number from -180 to 180.",
);
export const areaLabelSchema = createTextSchema({ label: "Area", minLength: 1, maxLength: 160 });
export const coordinatesSchema = object({
  lat: latitudeSchema.required(),
  lng: longitudeSchema.required(),
});
export const placeSchema = coordinatesSchema.shape({ label: string().required() });

export const areaSchema = coordinatesSchema.shape({ areaLabel: areaLabelSchema.required() });

export type Place = InferType<typeof placeSchema>;
/** A rounded point with its label. */
export type Area = InferType<typeof areaSchema>;

export const searchPlacesEndpoint = defineEndpoint({
  method: "GET",
  url: "/places",
  summary: "Search the gazetteer by name, preferring places near lat and lng",
  access: "authenticated",
  querySchema: object({
    q: createTextSchema({ label: "Search", maxLength: 100 }).defined(
      "Type a town or neighbourhood.",
    ),
    lat: latitudeSchema,
    lng: longitudeSchema,
  }),
  responseSchema: createPageSchema(placeSchema),
});

export const listNearbyPlacesEndpoint = defineEndpoint({
  method: "GET",
  url: "/places/nearby",
  summary: "List the place that labels a point, then others around it, most populous first",
  access: "authenticated",
  querySchema: coordinatesSchema,
  responseSchema: createPageSchema(placeSchema),
});
