import { Screen } from '@/components/ui/Screen';

export const JoinScreen = () => <Screen title="PLACEHOLDER Join">{null}</Screen>;
