import { useTranslation } from 'react-i18next';
import { useFormikContext } from 'formik';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { showToast } from '@/stores/toastStore';
import type { UseMutationResult } from '@tanstack/react-query';

type Props<Input> = { codeRequest: UseMutationResult<string, Error, Input>; input: Input; onResent: () => void };

export const ResendCodeButton = <Input,>({ codeRequest, input, onResent }: Props<Input>) => {
  const { t } = useTranslation('auth');
  const { setFieldTouched, setFieldValue } = useFormikContext();

  const resendCode = () =>
    codeRequest.mutate(input, {
      onSuccess: () => {
        void setFieldTouched('code', false);
        void setFieldValue('code', '');
        onResent();
        showToast({ message: t('verify.resent') });
      }
    });

  return (
    <>
      <ErrorNotice error={codeRequest.error} />
      <Button
        variant="text"
        isCompact
        label={t('verify.resend')}
        isLoading={codeRequest.isPending}
        onPress={resendCode}
      />
    </>
  );
};
