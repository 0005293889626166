import { Screen } from '@/components/ui/Screen';

export const PracticeHistoryScreen = () => <Screen title="PLACEHOLDER PracticeHistory">{null}</Screen>;
