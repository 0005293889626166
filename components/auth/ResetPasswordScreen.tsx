import { Screen } from '@/components/ui/Screen';

export const ResetPasswordScreen = () => <Screen title="PLACEHOLDER ResetPassword">{null}</Screen>;
