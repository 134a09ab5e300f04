export function PublicHolidaysSheet() {
  return null;
}
