import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { expect } from "vitest";
import { createJpeg, createUser, readBody, test, uploadPhoto } from "../../../../test/server";

const RED = [200, 60, 40];
const WHITE = [255, 255, 255];
const DARK_BROWN = [40, 25, 15];

function createImage([r, g, b], width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: { r, g, b } } });
}

async function uploadAndDownload(server, photoBytes) {
  const user = await createUser(server);
  const { url, thumbUrl } = await uploadPhoto(user, photoBytes);
  return { photo: await readBody(user.get(url)), thumbnail: await readBody(user.get(thumbUrl)) };
}

async function readSize(imageBytes) {
  const { width, height } = await sharp(imageBytes).metadata();
  return [width, height];
}

/** Returns the largest channel difference at a point given as fractions of the width and height. */
async function measureColourError(imageBytes, expectedColour, [x, y] = [0.5, 0.5]) {
  const [width, height] = await readSize(imageBytes);
  const region = { left: Math.floor(x * width), top: Math.floor(y * height), width: 1, height: 1 };
  const pixel = await sharp(imageBytes, { ignoreIcc: true }).extract(region).raw().toBuffer();
  return Math.max(...expectedColour.map((value, channel) => Math.abs(value - pixel[channel])));
}

// The point is where the stored top left quadrant belongs, according to the EXIF specification.
test.for([
  [1, [1600, 1200], [0.25, 0.25]],
  [2, [1600, 1200], [0.75, 0.25]],
  [3, [1600, 1200], [0.75, 0.75]],
  [4, [1600, 1200], [0.25, 0.75]],
  [5, [1200, 1600], [0.25, 0.25]],
  [6, [1200, 1600], [0.75, 0.25]],
  [7, [1200, 1600], [0.75, 0.75]],
  [8, [1200, 1600], [0.25, 0.75]],
])(
  "stores a 4000×3000 JPEG with orientation %i upright at %j",
  async ([orientation, expectedSize, markerPoint], { server }) => {
    const jpeg = await createImage(RED, 2000, 1500)
      .extend({ right: 2000, bottom: 1500, background: "white" })
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();

    const { photo, thumbnail } = await uploadAndDownload(server, jpeg);

    expect(await readSize(photo)).toEqual(expectedSize);
    expect(await measureColourError(photo, RED, markerPoint)).toBeLessThan(5);
    expect(await measureColourError(thumbnail, RED, markerPoint)).toBeLessThan(5);
  },
);

test.for([
  { inputSize: [300, 200], photoSize: [300, 200], thumbnailSize: [300, 200] },
  { inputSize: [1200, 1600], photoSize: [1200, 1600], thumbnailSize: [360, 480] },
  { inputSize: [8000, 1], photoSize: [1600, 1], thumbnailSize: [480, 1] },
])(
  "resizes $inputSize to $photoSize and $thumbnailSize",
  async ({ inputSize: [width, height], photoSize, thumbnailSize }, { server }) => {
    const { photo, thumbnail } = await uploadAndDownload(
      server,
      await createJpeg({ width, height }),
    );

    expect(await readSize(photo)).toEqual(photoSize);
    expect(await readSize(thumbnail)).toEqual(thumbnailSize);
  },
);

test("stores and serves no GPS tag, other metadata or trailing data", async ({ server }) => {
  const marker = "PRIVATE-LOCATION";
  const jpeg = await createImage(RED)
    .withExif({
      IFD0: { ImageDescription: marker },
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 32/1 5731/100", GPSMapDatum: marker },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${marker}</x:xmpmeta>`)
    .jpeg()
    .toBuffer();
  expect((await sharp(jpeg).metadata()).exif.includes(marker)).toBe(true);

  const { photo, thumbnail } = await uploadAndDownload(
    server,
    Buffer.concat([jpeg, Buffer.from(marker)]),
  );

  const { photoDirectory } = server.app.context;
  const storedFiles = readdirSync(photoDirectory).map((name) =>
    readFileSync(path.join(photoDirectory, name)),
  );
  expect(storedFiles).toEqual([photo, thumbnail]);
  for (const bytes of storedFiles) {
    const { exif, xmp, iptc, icc } = await sharp(bytes).metadata();
    expect({ exif, xmp, iptc, icc }).toEqual({});
    expect(bytes.includes(marker)).toBe(false);
  }
});

test.for([
  ["a PNG", (image) => image.png()],
  ["a palette PNG", (image) => image.png({ palette: true })],
  ["a 16-bit PNG", (image) => image.toColourspace("rgb16").png()],
  ["a WebP", (image) => image.webp({ lossless: true })],
])("puts a dark object in %s with transparency on white", async ([, encodeImage], { server }) => {
  const image = createImage(DARK_BROWN).extend({ left: 64, right: 64, background: "transparent" });

  const { photo } = await uploadAndDownload(server, await encodeImage(image).toBuffer());

  expect(await measureColourError(photo, WHITE, [0.1, 0.5])).toBeLessThan(5);
  expect(await measureColourError(photo, DARK_BROWN)).toBeLessThan(5);
});

// CMYK has a smaller gamut, so its round trip has a wider tolerance.
test.for([
  ["a CMYK JPEG with a profile", (image) => image.withIccProfile("cmyk").jpeg(), 16],
  ["a CMYK JPEG without a profile", (image) => image.toColourspace("cmyk").jpeg(), 16],
  ["a Display P3 JPEG", (image) => image.withIccProfile("p3").jpeg(), 5],
  [
    "a 16-bit Display P3 PNG",
    (image) => image.toColourspace("rgb16").withIccProfile("p3").png(),
    5,
  ],
  ["a progressive JPEG", (image) => image.jpeg({ progressive: true }), 5],
])("converts %s to the same colour in sRGB", async ([, encodeImage, tolerance], { server }) => {
  const { photo } = await uploadAndDownload(server, await encodeImage(createImage(RED)).toBuffer());

  expect(await sharp(photo).metadata()).toMatchObject({ format: "jpeg", space: "srgb" });
  expect(await measureColourError(photo, RED)).toBeLessThan(tolerance);
});

test.for(["b-w", "grey16"])("keeps the brightness of a %s PNG", async (colourspace, { server }) => {
  const grey = [110, 110, 110];
  const png = await createImage(grey).toColourspace(colourspace).png().toBuffer();

  const { photo } = await uploadAndDownload(server, png);

  expect(await measureColourError(photo, grey)).toBeLessThan(5);
});

test("keeps only the first frame of an animated WebP", async ({ server }) => {
  const frames = await Promise.all(
    [RED, WHITE].map((colour) => createImage(colour).png().toBuffer()),
  );
  const webp = await sharp(frames, { join: { animated: true } })
    .webp({ lossless: true })
    .toBuffer();

  const { photo } = await uploadAndDownload(server, webp);

  expect(await readSize(photo)).toEqual([64, 48]);
  expect(await measureColourError(photo, RED)).toBeLessThan(5);
});
