import { Screen } from '@/components/ui/Screen';

export const SafetyPlanScreen = () => <Screen title="PLACEHOLDER SafetyPlan">{null}</Screen>;
