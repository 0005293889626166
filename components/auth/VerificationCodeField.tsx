import { useTranslation } from 'react-i18next';
import { useField } from 'formik';
import { CodeInput } from '@/components/ui/CodeInput';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { emailSchema, VERIFICATION_CODE_LENGTH, VERIFICATION_CODE_TTL_MINUTES } from '@leeward/domain';

export const VerificationCodeField = ({ email }: { email: string }) => {
  const { t } = useTranslation('auth');
  const [{ value }, { error, touched }, { setValue }] = useField<string>('code');
  return (
    <>
      <Text color="mist">
        {t('verify.message', { email: emailSchema.cast(email), minutes: VERIFICATION_CODE_TTL_MINUTES })}
      </Text>
      <CodeInput
        label={t('fields.code')}
        length={VERIFICATION_CODE_LENGTH}
        value={value}
        onChangeText={(text) =>
          void setValue(text.normalize('NFKC').replace(/\D/g, '').slice(0, VERIFICATION_CODE_LENGTH))
        }
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
      />
      {touched && error ? <Notice isError message={t('errors.invalid_code')} /> : null}
    </>
  );
};
