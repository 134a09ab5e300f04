export function MoveEntriesSheet() {
  return null;
}
