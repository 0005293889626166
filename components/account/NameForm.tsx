import { useTranslation } from 'react-i18next';
import { Formik } from 'formik';
import { FormField } from '@/components/ui/FormField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { saveProfile } from '@/hooks/useAccount';
import { displayNameChangeSchema } from '@leeward/domain';
import { useMutation } from '@tanstack/react-query';

type Props = { displayName: string; onSaved: () => void };

export const NameForm = ({ displayName, onSaved }: Props) => {
  const { t } = useTranslation(['auth', 'common']);
  const nameChange = useMutation({ mutationFn: saveProfile, onSuccess: onSaved });
  return (
    <Formik
      initialValues={{ displayName }}
      validationSchema={displayNameChangeSchema}
      onSubmit={(values) => nameChange.mutate(values)}
    >
      <>
        <FormField name="displayName" label={t('fields.displayName')} autoComplete="given-name" enterKeyHint="go" />
        <SubmitButton label={t('common:actions.save')} mutation={nameChange} />
      </>
    </Formik>
  );
};
