export function SlotEditorSheet() {
  return null;
}
