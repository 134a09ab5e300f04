export function QuickAccessScreen() {
  return null;
}
