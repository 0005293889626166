import { Screen } from '@/components/ui/Screen';

export const RegisterScreen = () => <Screen title="PLACEHOLDER Register">{null}</Screen>;
