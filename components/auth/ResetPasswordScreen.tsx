import { useTranslation } from 'react-i18next';
import { Formik } from 'formik';
import { confirmPasswordReset, requestPasswordResetCode } from '@/api/auth';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useMailedCode, useSignIn } from '@/hooks/useSignIn';
import { passwordResetRequestSchema, passwordResetSchema } from '@leeward/domain';

import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { NewPasswordField } from './NewPasswordField';
import { ResendCodeButton } from './ResendCodeButton';
import { VerificationCodeField } from './VerificationCodeField';

export const ResetPasswordScreen = () => {
  const { t } = useTranslation('auth');
  const { codeRequest, sentCode, discardSentCode } = useMailedCode<{ email: string }>(requestPasswordResetCode);
  const confirmation = useSignIn(confirmPasswordReset);

  if (sentCode) {
    return (
      <Formik
        key="confirmation"
        initialValues={{ code: '', password: '' }}
        validationSchema={passwordResetSchema}
        onSubmit={(values) => confirmation.mutate({ ...values, pendingId: sentCode.pendingId })}
      >
        <AuthLayout title={t('verify.title')} onBack={discardSentCode}>
          <VerificationCodeField email={sentCode.input.email} />
          <NewPasswordField />
          <SubmitButton label={t('reset.confirm')} mutation={confirmation} />
          <ResendCodeButton codeRequest={codeRequest} input={sentCode.input} onResent={confirmation.reset} />
        </AuthLayout>
      </Formik>
    );
  }

  return (
    <Formik
      initialValues={codeRequest.variables ?? { email: '' }}
      validationSchema={passwordResetRequestSchema}
      onSubmit={(values) => codeRequest.mutate(values, { onSuccess: confirmation.reset })}
    >
      <AuthLayout title={t('reset.title')}>
        <Text color="mist">{t('reset.message')}</Text>
        <EmailField enterKeyHint="go" />
        <SubmitButton label={t('reset.submit')} mutation={codeRequest} />
      </AuthLayout>
    </Formik>
  );
};
