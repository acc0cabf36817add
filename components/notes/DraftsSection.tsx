export function DraftsSection(): null {
  return null;
}
