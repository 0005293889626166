import { Screen } from '@/components/ui/Screen';

export const FirstAidScreen = () => <Screen title="PLACEHOLDER FirstAid">{null}</Screen>;
