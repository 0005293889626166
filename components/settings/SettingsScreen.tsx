import { Screen } from '@/components/ui/Screen';

export const SettingsScreen = () => <Screen title="PLACEHOLDER Settings">{null}</Screen>;
