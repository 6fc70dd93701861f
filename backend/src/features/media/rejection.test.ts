import { readdirSync } from "node:fs";
import { MAX_UPLOAD_MEGABYTES } from "@overfence/contract";
import sharp from "sharp";
import { expect } from "vitest";
import {
  createClient,
  createJpeg,
  createPhotoForm,
  createUser,
  test,
  uploadPhoto,
} from "../../../../test/server";
import { RATE_LIMITS } from "../../platform/rateLimiter";

const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;
const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

function encodeNoise(format) {
  const noise = { type: "gaussian", mean: 128, sigma: 30 };
  return sharp({ create: { width: 128, height: 96, channels: 3, noise } })
    .toFormat(format)
    .toBuffer();
}

async function encodeFirstHalf(format) {
  const bytes = await encodeNoise(format);
  return bytes.subarray(0, bytes.length / 2);
}

/** sharp has no HEVC encoder, so this is an AVIF with the brand of a HEIC file. */
async function createHeic() {
  const avif = await encodeNoise("avif");
  return Buffer.from(avif.toString("latin1").replaceAll("avif", "heic"), "latin1");
}

async function createPaddedJpeg(byteCount) {
  return Buffer.concat([await createJpeg()], byteCount);
}

test.for([
  ["half a JPEG", () => encodeFirstHalf("jpeg"), 422, "damaged"],
  ["half a PNG", () => encodeFirstHalf("png"), 422, "damaged"],
  ["half a WebP", () => encodeFirstHalf("webp"), 422, "damaged"],
  ["a text file", () => "plain text", 422, "isn't a photo"],
  ["an empty file", () => "", 400, "empty"],
  ["an SVG", () => SVG, 415, "SVG"],
  ["a HEIC", createHeic, 415, "HEIC"],
  ["a GIF", () => encodeNoise("gif"), 415, "GIF"],
  ["one byte over the limit", () => createPaddedJpeg(MAX_UPLOAD_BYTES + 1), 413, "15 MB"],
  ["twice the limit", () => createPaddedJpeg(2 * MAX_UPLOAD_BYTES), 413, "15 MB"],
  ["too many pixels", () => createJpeg({ width: 10_000, height: 5001 }), 413, "50 megapixels"],
])(
  "rejects %s and stores nothing",
  async ([, createFile, expectedStatus, expectedText], { server }) => {
    const { token } = await createUser(server);

    // A real connection shows whether a client that is still sending receives the response.
    const response = await fetch(`${server.url}/media`, {
      method: "POST",
      headers: { authorization: `Bearer ${token}` },
      body: createPhotoForm(await createFile()),
    });

    expect(response.status).toBe(expectedStatus);
    expect((await response.json()).message).toContain(expectedText);
    expect(readdirSync(server.app.context.photoDirectory)).toEqual([]);
  },
);

test("accepts a file of exactly the size limit", async ({ server }) => {
  const user = await createUser(server);

  const response = await user.post(
    "/media",
    createPhotoForm(await createPaddedJpeg(MAX_UPLOAD_BYTES)),
  );

  expect(response.statusCode).toBe(200);
});

test("keeps the photos that are uploaded together with a damaged one", async ({ server }) => {
  const user = await createUser(server);
  const damagedForm = createPhotoForm(await encodeFirstHalf("jpeg"));

  const [, ...uploads] = await Promise.all([
    user.post("/media", damagedForm),
    uploadPhoto(user),
    uploadPhoto(user),
  ]);

  for (const { url } of uploads) expect((await user.get(url)).statusCode).toBe(200);
});

test("returns 400 for a JSON body", async ({ server }) => {
  const user = await createUser(server);

  const response = await user.post("/media", { photo: "text" });

  expect(response.statusCode).toBe(400);
});

test("returns 400 for a file in a field other than photo", async ({ server }) => {
  const user = await createUser(server);
  const form = new FormData();
  form.append("picture", new Blob([await createJpeg()]), "photo.jpg");

  const response = await user.post("/media", form);

  expect(response.statusCode).toBe(400);
});

test("returns 413 for two files in one request", async ({ server }) => {
  const user = await createUser(server);
  const jpeg = await createJpeg();

  const response = await user.post("/media", createPhotoForm(jpeg, { photo: new Blob([jpeg]) }));

  expect(response.statusCode).toBe(413);
});

test("returns 400 for a multipart body that ends within the file", async ({ server }) => {
  const { token } = await createUser(server);

  const response = await fetch(`${server.url}/media`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${token}`,
      "content-type": "multipart/form-data; boundary=b",
    },
    body: '--b\r\nContent-Disposition: form-data; name="photo"; filename="photo.jpg"\r\n\r\npartial',
  });

  expect(response.status).toBe(400);
});

test("returns 401 without a session", async ({ server }) => {
  const response = await createClient(server).post("/media", createPhotoForm(await createJpeg()));

  expect(response.statusCode).toBe(401);
});

test("returns 429 past the hourly upload limit", async ({ server }) => {
  const user = await createUser(server);
  for (let uploadCount = 0; uploadCount < RATE_LIMITS.uploads.maxCount; uploadCount++) {
    await user.post("/media", createPhotoForm(""));
  }

  const response = await user.post("/media", createPhotoForm(await createJpeg()));

  expect(response.statusCode).toBe(429);
});
