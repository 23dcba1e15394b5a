export function UploadEffects(): null {
  return null;
}
