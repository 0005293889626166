import { Screen } from '@/components/ui/Screen';

export const TalkScreen = () => <Screen title="PLACEHOLDER Talk">{null}</Screen>;
