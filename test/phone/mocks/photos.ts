import { randomUUID } from "node:crypto";
import { trackNativeTask } from "../bridge";
import { device } from "../device";
import { host } from "../server";
import { Paths, readFileBytes } from "./fileSystem";

export function writeCacheFile(bytes, extension) {
  const uri = `${Paths.cache.uri}/${randomUUID()}.${extension}`;
  device.storage.files.set(uri, bytes);
  return uri;
}

function openPicker(source, options) {
  return new Promise((resolve, reject) => {
    device.picker = { source, options, resolve, reject };
  });
}

export const imagePicker = {
  launchCameraAsync: (options) => openPicker("camera", options),
  launchImageLibraryAsync: (options) => openPicker("library", options),
  async getPendingResultAsync() {
    const result = device.pendingPickerResult;
    device.pendingPickerResult = null;
    return result;
  },
};

async function renderImage(pipeline) {
  const { data, info } = await trackNativeTask(
    pipeline.clone().raw().toBuffer({ resolveWithObject: true }),
  );
  const { width, height, channels } = info;
  return {
    width,
    height,
    async saveAsync({ format }) {
      const encoder = host.sharp(data, { raw: { width, height, channels } }).toFormat(format);
      const bytes = await trackNativeTask(encoder.toBuffer());
      return { uri: writeCacheFile(bytes, format), width, height };
    },
    release() {},
  };
}

function manipulate(uri) {
  const pipeline = host.sharp(readFileBytes(uri)).autoOrient();
  return {
    resize: (size) => void pipeline.resize(size),
    async renderAsync() {
      await device.decodingDelays.get(uri);
      return renderImage(pipeline);
    },
    release() {},
  };
}

/** Decodes, resizes and encodes real pixels. */
export const imageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
};
