import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Formik } from 'formik';
import { signInWithPassword } from '@/api/auth';
import { Button } from '@/components/ui/Button';
import { PasswordField } from '@/components/ui/PasswordField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useSignIn } from '@/hooks/useSignIn';
import { loginSchema } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { useNextField } from './useNextField';

export const SignInScreen = () => {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const signIn = useSignIn(signInWithPassword);
  const [passwordRef, emailProps] = useNextField();

  return (
    <Formik
      initialValues={{ email: '', password: '' }}
      validationSchema={loginSchema}
      onSubmit={(values) => signIn.mutate(values)}
    >
      <AuthLayout title={t('signIn.title')}>
        <EmailField {...emailProps} />
        <PasswordField ref={passwordRef} name="password" label={t('fields.password')} enterKeyHint="go" />
        <SubmitButton label={t('signIn.submit')} mutation={signIn} />
        <View className="-mt-1 gap-1">
          <Button variant="secondary" label={t('signIn.register')} onPress={() => navigation.navigate('Register')} />
          <Button
            variant="text"
            isCompact
            label={t('signIn.forgotPassword')}
            onPress={() => navigation.navigate('ResetPassword')}
          />
        </View>
      </AuthLayout>
    </Formik>
  );
};
