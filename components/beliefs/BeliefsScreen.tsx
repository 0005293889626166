import { Screen } from '@/components/ui/Screen';

export const BeliefsScreen = () => <Screen title="PLACEHOLDER Beliefs">{null}</Screen>;
