export function ScheduleEditorSheet() {
  return null;
}
