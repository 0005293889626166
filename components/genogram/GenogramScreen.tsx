import { Screen } from '@/components/ui/Screen';

export const GenogramScreen = () => <Screen title="PLACEHOLDER Genogram">{null}</Screen>;
