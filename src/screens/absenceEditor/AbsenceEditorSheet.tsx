export function AbsenceEditorSheet() {
  return null;
}
