import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormikProvider, useFormik } from 'formik';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { type PersonDetails, toPersonDetails, toPersonFormValues, validatePersonForm } from '@leeward/domain';
import { useMutation } from '@tanstack/react-query';

import { type FormValues, type RelationValues, usePersonDraft } from './usePersonDraft';

type Props = {
  /** Identifies the draft, which keeps what was typed when the sheet is dismissed. */
  formKey: string;
  initialDetails: Partial<PersonDetails>;
  onSave: (details: PersonDetails, relation?: RelationValues) => Promise<void>;
  onDone: () => void;
  children: ReactNode;
};

const pickChangedValues = (values: FormValues, savedValues: FormValues): Partial<FormValues> =>
  Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== savedValues[name as keyof FormValues]));

const LoadedPersonForm = (props: Props & ReturnType<typeof usePersonDraft>) => {
  const { initialDetails, onSave, onDone, children, draft, saveDraft, clearDraft } = props;
  const { t } = useTranslation(['genogram', 'common']);
  const [savedValues] = useState(() => toPersonFormValues(initialDetails));
  const [draftError, setDraftError] = useState<unknown>();
  const discardDraft = () => clearDraft().then(onDone, setDraftError);
  const save = useMutation({
    mutationFn: ({ relation, ...values }: FormValues) => onSave(toPersonDetails(values), relation),
    onSuccess: discardDraft
  });
  const form = useFormik<FormValues>({
    initialValues: { ...savedValues, ...draft },
    validate: ({ relation, ...values }) => validatePersonForm(values, new Date().getFullYear()),
    onSubmit: (values) => save.mutate(values)
  });

  useEffect(() => {
    const changedValues = pickChangedValues(form.values, savedValues);
    (Object.keys(changedValues).length > 0 ? saveDraft(changedValues) : clearDraft()).catch(setDraftError);
  }, [form.values, savedValues, saveDraft, clearDraft]);

  return (
    <FormikProvider value={form}>
      {draft && <Notice message={t('form.draftRestored')} />}
      {children}
      {form.submitCount > 0 && !form.isValid && <Notice isError message={t('form.invalid')} />}
      <SubmitButton label={t('common:actions.save')} mutation={{ ...save, error: save.error ?? draftError }} />
      {draft && <Button variant="dangerText" label={t('form.discardDraft')} onPress={() => void discardDraft()} />}
    </FormikProvider>
  );
};

export const PersonForm = (props: Props) => {
  const draftState = usePersonDraft(props.formKey);
  return draftState.isLoaded ? <LoadedPersonForm {...props} {...draftState} /> : <Spinner />;
};
