/** Builds the multipart body of an upload or a draft request. */
export function createPhotoForm(
  photoBytes: Uint8Array | string,
  fields: Record<string, string> = {},
): FormData {
  const formData = new FormData();
  formData.append("photo", new Blob([Buffer.from(photoBytes)]), "photo.jpg");
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  return formData;
}
