export function UploadList(): null {
  return null;
}
