import { boolean, object } from "yup";
import { defineEndpoint } from "./endpoint";
import { createEnumSchema } from "./fields";

const MODEL_STATUSES = ["ready", "loading", "unavailable"] as const;
export type ModelStatus = (typeof MODEL_STATUSES)[number];

export const getHealthEndpoint = defineEndpoint({
  method: "GET",
  url: "/health",
  summary: "Report that the server is up, and the state of the draft models",
  access: "public",
  responseSchema: object({
    ok: boolean().required(),
    modelStatus: createEnumSchema(MODEL_STATUSES).required(),
  }),
});
