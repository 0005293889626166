import { Screen } from '@/components/ui/Screen';

export const JournalScreen = () => <Screen title="PLACEHOLDER Journal">{null}</Screen>;
