export function TimetableFromWeekSheet() {
  return null;
}
