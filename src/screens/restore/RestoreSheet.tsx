export function RestoreSheet() {
  return null;
}
