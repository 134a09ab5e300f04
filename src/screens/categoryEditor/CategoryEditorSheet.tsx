export function CategoryEditorSheet() {
  return null;
}
