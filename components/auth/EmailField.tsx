import { useTranslation } from 'react-i18next';
import { FormField, type FormFieldProps } from '@/components/ui/FormField';

export const EmailField = (props: Partial<FormFieldProps>) => {
  const { t } = useTranslation('auth');
  return (
    <FormField
      name="email"
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
};
