import { Screen } from '@/components/ui/Screen';

export const AccountScreen = () => <Screen title="PLACEHOLDER Account">{null}</Screen>;
