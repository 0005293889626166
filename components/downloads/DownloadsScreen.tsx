import { Screen } from '@/components/ui/Screen';

export const DownloadsScreen = () => <Screen title="PLACEHOLDER Downloads">{null}</Screen>;
