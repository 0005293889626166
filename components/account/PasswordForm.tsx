import { useTranslation } from 'react-i18next';
import { Formik } from 'formik';
import { changePassword } from '@/api/account';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { useNextField } from '@/components/auth/useNextField';
import { PasswordField } from '@/components/ui/PasswordField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { showToast } from '@/stores/toastStore';
import { passwordChangeSchema } from '@leeward/domain';
import { useMutation } from '@tanstack/react-query';

export const PasswordForm = ({ onSaved }: { onSaved: () => void }) => {
  const { t } = useTranslation(['settings', 'common']);
  const [newPasswordRef, currentPasswordProps] = useNextField();
  const passwordChange = useMutation({
    mutationFn: changePassword,
    onSuccess: () => {
      showToast({ message: t('account.passwordChanged') });
      onSaved();
    }
  });

  return (
    <Formik
      initialValues={{ currentPassword: '', newPassword: '' }}
      validationSchema={passwordChangeSchema}
      onSubmit={(values) => passwordChange.mutate(values)}
    >
      <>
        <PasswordField name="currentPassword" label={t('account.currentPassword')} {...currentPasswordProps} />
        <NewPasswordField ref={newPasswordRef} name="newPassword" />
        <SubmitButton label={t('common:actions.save')} mutation={passwordChange} />
      </>
    </Formik>
  );
};
