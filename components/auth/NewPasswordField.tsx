import { useTranslation } from 'react-i18next';
import type { FormFieldProps } from '@/components/ui/FormField';
import { PasswordField } from '@/components/ui/PasswordField';

export const NewPasswordField = (props: Partial<FormFieldProps>) => {
  const { t } = useTranslation('auth');
  return (
    <PasswordField
      name="password"
      label={t('fields.newPassword')}
      hint={t('fields.newPasswordHint')}
      isNewPassword
      enterKeyHint="go"
      {...props}
    />
  );
};
