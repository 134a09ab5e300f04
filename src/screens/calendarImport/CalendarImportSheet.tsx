export function CalendarImportSheet() {
  return null;
}
