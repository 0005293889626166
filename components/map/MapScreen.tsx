import { Screen } from '@/components/ui/Screen';

export const MapScreen = () => <Screen title="PLACEHOLDER Map">{null}</Screen>;
