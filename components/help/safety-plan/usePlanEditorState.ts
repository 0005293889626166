import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useFormik } from 'formik';
import { showSaveError } from '@/hooks/showSaveError';
import { getSaveErrorMessage, saveRecord } from '@/hooks/useRecords';
import { validateForm } from '@/utils/validateForm';
import {
  createSafetyPlanFormSchema,
  EMPTY_SAFETY_PLAN,
  isEqualJson,
  removeBlankContacts,
  SAFETY_PLAN_ID,
  type SafetyPlanData
} from '@leeward/domain';

import type { useSafetyPlanDraft } from './useSafetyPlanDraft';

export type PlanEditorInput = {
  storedData: SafetyPlanData | null;
  draftStore: ReturnType<typeof useSafetyPlanDraft>;
  onSaved: () => void;
};

export const usePlanEditorState = ({ storedData, draftStore, onSaved }: PlanEditorInput) => {
  const { t } = useTranslation('help');
  const { draft, saveDraft, clearDraft } = draftStore;
  const [initialValues] = useState(draft?.values ?? storedData ?? EMPTY_SAFETY_PLAN);
  const [baseData] = useState(draft ? draft.baseData : storedData);
  const [storageError, setStorageError] = useState<unknown>(null);

  const isChanged = (plan: SafetyPlanData) => !isEqualJson(removeBlankContacts(plan), baseData ?? EMPTY_SAFETY_PLAN);
  const deleteDraft = () => clearDraft().catch(showSaveError);

  const savePlan = async (plan: SafetyPlanData) => {
    // An untouched form on a new device must not replace a plan that has not been pulled yet.
    if (isChanged(plan)) {
      await saveRecord('safetyPlan', SAFETY_PLAN_ID, removeBlankContacts(plan), { baseData });
      AccessibilityInfo.announceForAccessibility(t('plan.saved'));
    }
    await deleteDraft();
    onSaved();
  };

  const form = useFormik({
    initialValues,
    validate: (plan) => validateForm(createSafetyPlanFormSchema(), plan),
    onSubmit: (plan) => savePlan(plan).catch(setStorageError)
  });
  const { values } = form;
  const hasChanges = isChanged(values);

  useEffect(() => {
    const draftWrite = hasChanges ? saveDraft({ values, baseData }) : clearDraft();
    draftWrite.then(() => setStorageError(null), setStorageError);
  }, [values, baseData, hasChanges, saveDraft, clearDraft]);

  const getErrorMessage = () => {
    if (storageError) return getSaveErrorMessage(storageError);
    // An invalid field shows its own error, but may be scrolled out of view.
    return form.submitCount > 0 && !form.isValid ? t('plan.invalid') : undefined;
  };

  return { form, hasChanges, errorMessage: getErrorMessage(), deleteDraft };
};
