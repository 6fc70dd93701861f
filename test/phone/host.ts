// Node loads this module outside Jest's sandbox, where timers and the network are real.
export { transformSync } from "esbuild";
export { default as sharp } from "sharp";
export { WebSocket } from "ws";
export { HttpError } from "../../backend/src/platform/httpError";
export { DAY_MS } from "../../backend/src/platform/time";
export { FIXED_DRAFT } from "../fakes/fakeDraftGenerator";
export { createSoftwareAuthenticator } from "../server/softwareAuthenticator";
export * from "../server/clients";
export * from "../server/scenarios";
export { startTestServer } from "../server/testServer";

function createFormData(formParts) {
  const formData = new FormData();
  for (const { fieldName, string, bytes, name, type } of formParts) {
    if (bytes) formData.append(fieldName, new Blob([bytes], { type }), name);
    else formData.append(fieldName, string);
  }
  return formData;
}

export async function sendHttpRequest({ method, url, headers, text, formParts }) {
  const body = formParts ? createFormData(formParts) : text;
  const response = await fetch(url, { method, headers, body });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    text: await response.text(),
  };
}
