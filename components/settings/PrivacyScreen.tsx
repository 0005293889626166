import { Screen } from '@/components/ui/Screen';

export const PrivacyScreen = () => <Screen title="PLACEHOLDER Privacy">{null}</Screen>;
