import { Screen } from '@/components/ui/Screen';

export const PaywallScreen = () => <Screen title="PLACEHOLDER Paywall">{null}</Screen>;
