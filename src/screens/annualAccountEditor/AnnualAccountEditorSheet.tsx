export function AnnualAccountEditorSheet() {
  return null;
}
