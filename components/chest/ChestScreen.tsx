import { Screen } from '@/components/ui/Screen';

export const ChestScreen = () => <Screen title="PLACEHOLDER Chest">{null}</Screen>;
