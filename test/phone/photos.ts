import { pressButton } from "./actions";
import { createLatch, runInApp } from "./app";
import { device } from "./device";
import { listUrisUnder, Paths, readFileBytes } from "./mocks/fileSystem";
import { writeCacheFile } from "./mocks/photos";
import { host } from "./server";

const ENCODERS = {
  jpeg: (image) => image.jpeg(),
  png: (image) => image.png(),
  // sharp has no HEVC encoder, so this HEIF file holds AV1.
  heic: (image) => image.heif({ compression: "av1", effort: 0 }),
};

/** Writes a one-colour photo to the cache, and returns the picker's asset for it. */
export async function createPhoto(options = {}) {
  const { width = 64, height = 48, background = "teal", format = "jpeg", orientation } = options;
  const image = host.sharp({ create: { width, height, channels: 4, background } });
  if (orientation) image.withMetadata({ orientation });
  const uri = writeCacheFile(await ENCODERS[format](image).toBuffer(), format);
  return { uri, mimeType: `image/${format}`, width, height };
}

/** Closes the open picker. No `assets` means that the user cancelled. */
export function closePicker(assets = null) {
  const { resolve } = device.picker;
  device.picker = undefined;
  return runInApp(() => resolve({ canceled: assets === null, assets }));
}

/** Picks one photo from the library per element of `photoOptions`. */
export async function choosePhotos(photoOptions = [{}]) {
  const assets = await Promise.all(photoOptions.map(createPhoto));
  await pressButton("Choose photos");
  await closePicker(assets);
}

/** Returns a function that lets the photo finish decoding. */
export function holdDecoding({ uri }) {
  const { released, release } = createLatch();
  device.decodingDelays.set(uri, released);
  return release;
}

/** Returns sharp's metadata for the file in a multipart request. */
export function readSentPhoto({ formParts }) {
  return host.sharp(readFileBytes(formParts.find(({ uri }) => uri).uri)).metadata();
}

export function listDocumentFiles() {
  return listUrisUnder(Paths.document.uri).filter((uri) => device.storage.files.get(uri));
}

/** Moves the app's directory and empties its cache, as an iOS update can. */
export function moveAppContainer() {
  const { files } = device.storage;
  const containerUri = "file:///containers/second";
  const movedEntries = listUrisUnder(Paths.document.uri).map((uri) => [
    uri.replace(device.containerUri, containerUri),
    files.get(uri),
  ]);
  device.storage.files = new Map(movedEntries);
  device.containerUri = containerUri;
}
