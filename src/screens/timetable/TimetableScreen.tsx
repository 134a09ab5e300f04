export function TimetableScreen() {
  return null;
}
