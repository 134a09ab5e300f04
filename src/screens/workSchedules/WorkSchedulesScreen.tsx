export function WorkSchedulesScreen() {
  return null;
}
