export function SetupCard() {
  return null;
}
