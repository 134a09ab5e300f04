export function SubscriptionSheet() {
  return null;
}
