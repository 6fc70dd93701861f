import path from "node:path";
import { device } from "../device";

export function readFileBytes(uri) {
  const bytes = device.storage.files.get(uri);
  if (!bytes) throw new Error(`No file exists at ${uri}`);
  return bytes;
}

export function listUrisUnder(directoryUri) {
  return [...device.storage.files.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
}

class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join("/");
  }

  get name() {
    return path.basename(this.uri);
  }

  get exists() {
    return device.storage.files.has(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`Nothing exists at ${this.uri}`);
    for (const uri of [this.uri, ...listUrisUnder(this.uri)]) device.storage.files.delete(uri);
  }
}

export class File extends Entry {
  async text() {
    return readFileBytes(this.uri).toString();
  }

  write(content) {
    if (!device.storage.files.has(path.dirname(this.uri)))
      throw new Error(`The parent directory of ${this.uri} does not exist`);
    device.storage.files.set(this.uri, Buffer.from(content));
  }

  copySync(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    destination.write(readFileBytes(this.uri));
  }

  async copy(destination, options) {
    this.copySync(destination, options);
  }

  moveSync(destination, options) {
    this.copySync(destination, options);
    this.delete();
    this.uri = destination.uri;
  }
}

export class Directory extends Entry {
  create() {
    for (let uri = this.uri; uri !== device.containerUri; uri = path.dirname(uri))
      device.storage.files.set(uri, null);
  }

  list() {
    if (!this.exists) throw new Error(`No directory exists at ${this.uri}`);
    return listUrisUnder(this.uri)
      .filter((uri) => path.dirname(uri) === this.uri)
      .map((uri) => (device.storage.files.get(uri) ? new File(uri) : new Directory(uri)));
  }
}

export const Paths = {
  get document() {
    return new Directory(device.containerUri, "documents");
  },
  get cache() {
    return new Directory(device.containerUri, "cache");
  },
};
