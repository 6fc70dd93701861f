import { writeFileSync } from "node:fs";
import path from "node:path";
import { expect } from "vitest";
import { createClient, createUser, test, uploadPhoto } from "../../../../test/server";

test.for([
  ["url", "image/jpeg"],
  ["thumbUrl", "image/webp"],
])("serves %s without a session as immutable %s", async ([field, contentType], { server }) => {
  const upload = await uploadPhoto(await createUser(server));

  const response = await createClient(server).get(upload[field]);

  expect(response.headers).toMatchObject({
    "content-type": contentType,
    "cache-control": "public, max-age=31536000, immutable",
    "x-content-type-options": "nosniff",
  });
});

test("returns 304 for a matching ETag", async ({ server }) => {
  const { url } = await uploadPhoto(await createUser(server));
  const { headers } = await createClient(server).get(url);

  const response = await server.app.inject({ url, headers: { "if-none-match": headers.etag } });

  expect(response.statusCode).toBe(304);
});

test.for(["", `${"0".repeat(32)}.jpg`, "notes.txt", "..%2Foverfence.sqlite"])(
  "returns an uncached 404 for /media/%s",
  async (fileName, { server }) => {
    writeFileSync(path.join(server.app.context.photoDirectory, "notes.txt"), "private");

    const response = await createClient(server).get(`/media/${fileName}`);

    expect(response.statusCode).toBe(404);
    expect(response.headers["cache-control"] ?? "").not.toContain("immutable");
  },
);
