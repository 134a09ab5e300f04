export function SubscriptionSection() {
  return null;
}
