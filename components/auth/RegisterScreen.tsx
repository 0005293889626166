import { useTranslation } from 'react-i18next';
import { Formik } from 'formik';
import { confirmRegistration, type Registration, requestRegistrationCode } from '@/api/auth';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useMailedCode, useSignIn } from '@/hooks/useSignIn';
import { registrationSchema, verificationSchema } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { NewPasswordField } from './NewPasswordField';
import { ResendCodeButton } from './ResendCodeButton';
import { useNextField } from './useNextField';
import { VerificationCodeField } from './VerificationCodeField';

const EMPTY_REGISTRATION: Registration = { displayName: '', email: '', password: '' };

export const RegisterScreen = () => {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { codeRequest, sentCode, discardSentCode } = useMailedCode<Registration>(requestRegistrationCode);
  const confirmation = useSignIn(confirmRegistration);
  const [emailRef, nameProps] = useNextField();
  const [passwordRef, emailProps] = useNextField();

  if (sentCode) {
    return (
      <Formik
        key="confirmation"
        initialValues={{ code: '' }}
        validationSchema={verificationSchema}
        onSubmit={({ code }) => confirmation.mutate({ pendingId: sentCode.pendingId, code })}
      >
        <AuthLayout title={t('verify.title')} onBack={discardSentCode}>
          <VerificationCodeField email={sentCode.input.email} />
          <SubmitButton label={t('verify.submit')} mutation={confirmation} />
          <ResendCodeButton codeRequest={codeRequest} input={sentCode.input} onResent={confirmation.reset} />
        </AuthLayout>
      </Formik>
    );
  }

  return (
    <Formik
      initialValues={codeRequest.variables ?? EMPTY_REGISTRATION}
      validationSchema={registrationSchema}
      onSubmit={(values) => codeRequest.mutate(values, { onSuccess: confirmation.reset })}
    >
      <AuthLayout title={t('register.title')}>
        <FormField name="displayName" label={t('fields.displayName')} autoComplete="given-name" {...nameProps} />
        <EmailField ref={emailRef} {...emailProps} />
        <NewPasswordField ref={passwordRef} label={t('fields.password')} />
        <SubmitButton label={t('register.submit')} mutation={codeRequest} />
        <Button variant="text" isCompact label={t('register.privacy')} onPress={() => navigation.navigate('Privacy')} />
      </AuthLayout>
    </Formik>
  );
};
