// PLACEHOLDER
export const useIsPremium = (): boolean => false;

export const useEntitlementLifecycle = (): void => undefined;
