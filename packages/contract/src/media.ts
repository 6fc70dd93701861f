import { object, string } from "yup";
import { defineEndpoint } from "./endpoint";

export const PHOTO_LONG_EDGE_PX = 1600;
export const MAX_UPLOAD_MEGABYTES = 15;
export const MAX_UPLOAD_MEGAPIXELS = 50;

export const uploadPhotoEndpoint = defineEndpoint({
  method: "POST",
  url: "/media",
  summary: "Upload a photo, which is re-encoded without its metadata",
  access: "authenticated",
  multipartSchema: object({}),
  responseSchema: object({ url: string().required(), thumbUrl: string().required() }),
});
