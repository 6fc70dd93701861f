import sharp from "sharp";

export function createJpeg({ width = 64, height = 48, background = "teal" } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export function createPhotoForm(photoBytes, fields = {}) {
  const formData = new FormData();
  formData.append("photo", new Blob([photoBytes]), "photo.jpg");
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  return formData;
}
