import { Screen } from '@/components/ui/Screen';

export const MapHistoryScreen = () => <Screen title="PLACEHOLDER MapHistory">{null}</Screen>;
