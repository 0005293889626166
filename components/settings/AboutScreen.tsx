import { Screen } from '@/components/ui/Screen';

export const AboutScreen = () => <Screen title="PLACEHOLDER About">{null}</Screen>;
