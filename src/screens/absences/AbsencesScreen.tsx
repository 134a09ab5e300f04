export function AbsencesScreen() {
  return null;
}
