import { Screen } from '@/components/ui/Screen';

export const IntroductionScreen = () => <Screen title="PLACEHOLDER Introduction">{null}</Screen>;
