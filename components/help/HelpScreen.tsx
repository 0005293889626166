import { Screen } from '@/components/ui/Screen';

export const HelpScreen = () => <Screen title="PLACEHOLDER Help">{null}</Screen>;
