import { Screen } from '@/components/ui/Screen';

export const SyncScreen = () => <Screen title="PLACEHOLDER Sync">{null}</Screen>;
