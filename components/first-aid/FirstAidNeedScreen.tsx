import { Screen } from '@/components/ui/Screen';

export const FirstAidNeedScreen = () => <Screen title="PLACEHOLDER FirstAidNeed">{null}</Screen>;
