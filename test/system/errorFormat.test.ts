import { expect } from "vitest";
import { createUser, test, uploadPhoto } from "../server";
import { expectErrorFormat } from "./support/errorFormat";
import { openRawConnection, POLL_OPTIONS } from "./support/network";

function createPost(url, contentType, body) {
  return { url, method: "POST", headers: { "content-type": contentType }, body };
}

const TRUNCATED_FORM =
  '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nab';

test.for([
  ["an unknown path", 404, { url: "/unknown" }],
  ["an unsupported method", 404, { url: "/health", method: "DELETE" }],
  ["an unknown photo", 404, { url: `/media/${"0".repeat(32)}.jpg` }],
  ["a path outside the photo directory", 404, { url: "/media/..%2Foverfence.sqlite" }],
  ["an unknown file of the OpenAPI page", 404, { url: "/docs/static/unknown.js" }],
  ["the socket's path without an upgrade", 404, { url: "/ws" }],
  ["invalid percent-encoding", 400, { url: "/listings/%E0%A4%A" }],
  ["a repeated query parameter", 400, { url: "/listings?q=bike&q=tent" }],
  ["truncated JSON", 400, createPost("/trades", "application/json", '{"note":')],
  ["a __proto__ key", 400, createPost("/trades", "application/json", '{"__proto__":{}}')],
  ["an unsupported content type", 415, createPost("/trades", "text/plain", "Hello")],
  [
    "a form for a JSON route",
    400,
    createPost("/trades", "multipart/form-data; boundary=b", "--b--"),
  ],
  ["JSON for an upload", 400, createPost("/media", "application/json", "{}")],
  ["a form without a boundary", 400, createPost("/media", "multipart/form-data", "ab")],
  [
    "a truncated form",
    400,
    createPost("/media", "multipart/form-data; boundary=b", TRUNCATED_FORM),
  ],
])("%s gets %i in the error format", async ([, expectedStatus, request], { server }) => {
  const { token } = await createUser(server);
  const headers = { ...request.headers, authorization: `Bearer ${token}` };

  const response = await fetch(server.url + request.url, { ...request, headers });

  expect(response.status).toBe(expectedStatus);
  expectErrorFormat(await response.json());
});

test("an unsatisfiable range of a photo gets 416 in the error format", async ({ server }) => {
  const { url } = await uploadPhoto(await createUser(server));

  const response = await fetch(server.url + url, { headers: { range: "bytes=99999999-" } });

  expect(response.status).toBe(416);
  expectErrorFormat(await response.json());
});

test("an unexpected failure gets 500 in the error format", async ({ server }) => {
  const user = await createUser(server);
  server.app.context.database.execute("DROP TABLE badges");

  const { statusCode, body } = await user.get("/badges");

  expect(statusCode).toBe(500);
  expectErrorFormat(body);
  expect(body.message).not.toContain("badges");
});

test.for([
  ["malformed HTTP", 400, "NOT HTTP\r\n\r\n"],
  ["an oversized URL", 431, `GET /listings?q=${"x".repeat(20_000)} HTTP/1.1\r\n\r\n`],
])("%s gets %i in the error format", async ([, expectedStatus, requestText], { server }) => {
  const connection = await openRawConnection(server);

  connection.write(requestText);

  await expect.poll(connection.getReceivedText, POLL_OPTIONS).toContain(`1.1 ${expectedStatus}`);
  expectErrorFormat(JSON.parse(connection.getReceivedText().split("\r\n\r\n")[1]));
});
