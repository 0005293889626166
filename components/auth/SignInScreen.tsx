import { Screen } from '@/components/ui/Screen';

export const SignInScreen = () => <Screen title="PLACEHOLDER SignIn">{null}</Screen>;
