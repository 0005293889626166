import { Screen } from '@/components/ui/Screen';

export const BeliefWorksheetScreen = () => <Screen title="PLACEHOLDER BeliefWorksheet">{null}</Screen>;
