import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormikProvider, useFormik } from 'formik';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import {
  type PersonDetails,
  type PersonFormValues,
  toPersonDetails,
  toPersonFormValues,
  validatePersonForm
} from '@leeward/domain';

import { usePersonDraft } from './usePersonDraft';

type Props = {
  /** Identifies the draft, which keeps what was typed when the sheet is dismissed. */
  formKey: string;
  initialDetails: Partial<PersonDetails>;
  onSave: (details: PersonDetails) => Promise<void>;
  onDone: () => void;
  children: ReactNode;
};

const pickChangedValues = (values: PersonFormValues, savedValues: PersonFormValues): Partial<PersonFormValues> =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== savedValues[name as keyof PersonFormValues])
  );

const LoadedPersonForm = (props: Props & ReturnType<typeof usePersonDraft>) => {
  const { initialDetails, onSave, onDone, children, draft, saveDraft, clearDraft } = props;
  const { t } = useTranslation(['genogram', 'common']);
  const [savedValues] = useState(() => toPersonFormValues(initialDetails));
  const [saveError, setSaveError] = useState<unknown>();
  const form = useFormik({
    initialValues: { ...savedValues, ...draft },
    validate: (values) => validatePersonForm(values, new Date().getFullYear()),
    onSubmit: (values) => onSave(toPersonDetails(values)).then(clearDraft).then(onDone, setSaveError)
  });

  useEffect(() => {
    const changedValues = pickChangedValues(form.values, savedValues);
    (Object.keys(changedValues).length > 0 ? saveDraft(changedValues) : clearDraft()).catch(setSaveError);
  }, [form.values, savedValues, saveDraft, clearDraft]);

  return (
    <FormikProvider value={form}>
      {draft && <Notice message={t('form.draftRestored')} />}
      {children}
      {form.submitCount > 0 && !form.isValid && <Notice isError message={t('form.invalid')} />}
      <ErrorNotice error={saveError} />
      <Button label={t('common:actions.save')} isLoading={form.isSubmitting} onPress={form.handleSubmit} />
      {draft && (
        <Button
          variant="dangerText"
          label={t('form.discardDraft')}
          onPress={() => void clearDraft().then(onDone, setSaveError)}
        />
      )}
    </FormikProvider>
  );
};

export const PersonForm = (props: Props) => {
  const draftState = usePersonDraft(props.formKey);
  return draftState.isLoaded ? <LoadedPersonForm {...props} {...draftState} /> : <Spinner />;
};
