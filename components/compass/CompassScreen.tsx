import { Screen } from '@/components/ui/Screen';

export const CompassScreen = () => <Screen title="PLACEHOLDER Compass">{null}</Screen>;
