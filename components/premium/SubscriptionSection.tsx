// PLACEHOLDER
export const SubscriptionSection = () => null;
