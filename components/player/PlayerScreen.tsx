import { Screen } from '@/components/ui/Screen';

export const PlayerScreen = () => <Screen title="PLACEHOLDER Player">{null}</Screen>;
