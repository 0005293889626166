import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useFormik } from 'formik';
import { useCloseScreen } from '@/components/writing/useCloseScreen';
import { showSaveError } from '@/hooks/showSaveError';
import { getSaveErrorMessage, saveRecord } from '@/hooks/useRecords';
import { createId } from '@/utils/createId';
import { translateErrorCode } from '@/utils/errorMessages';
import { validateForm } from '@/utils/validateForm';
import {
  createJournalEntryData,
  hasEntryContent,
  isEqualJson,
  type JournalEntryData,
  journalEntryFormSchema
} from '@leeward/domain';

import type { useEntryDraft } from '../useEntryDraft';

export type EntryEditorInput = {
  /** Undefined for a new entry. */
  entryId: string | undefined;
  storedData: JournalEntryData | null;
  draftStore: ReturnType<typeof useEntryDraft>;
};

export const useEntryEditorState = ({ entryId, storedData, draftStore }: EntryEditorInput) => {
  const { t } = useTranslation(['journal', 'sync']);
  const { draft, saveDraft, clearDraft } = draftStore;
  const { isClosing, closeScreen } = useCloseScreen();
  const [id] = useState(() => entryId ?? createId());
  const [initialValues] = useState(() => draft?.values ?? storedData ?? createJournalEntryData(new Date()));
  const [baseData, setBaseData] = useState(draft ? draft.baseData : storedData);
  const [isDraftRestored, setIsDraftRestored] = useState(draft !== undefined);
  const [storageError, setStorageError] = useState<unknown>(null);

  const deleteDraft = () => void clearDraft().catch(showSaveError);

  const saveEntry = async (values: JournalEntryData) => {
    await saveRecord('journalEntry', id, values, { baseData });
    AccessibilityInfo.announceForAccessibility(t('editor.saved'));
    deleteDraft();
    closeScreen();
  };

  const form = useFormik({
    initialValues,
    validate: (values) => validateForm(journalEntryFormSchema, values),
    onSubmit: (values) => saveEntry(values).catch(setStorageError)
  });
  const { values } = form;
  const hasChanges = baseData ? !isEqualJson(values, baseData) : hasEntryContent(values);

  useEffect(() => {
    if (isClosing) return;
    const draftWrite = hasChanges ? saveDraft({ values, baseData }) : clearDraft();
    draftWrite.then(() => setStorageError(null), setStorageError);
  }, [values, baseData, hasChanges, isClosing, saveDraft, clearDraft]);

  const resetEditor = (data: JournalEntryData | null) => {
    setBaseData(data);
    setIsDraftRestored(false);
    form.resetForm({ values: data ?? createJournalEntryData(new Date()) });
  };

  const getErrorMessage = () => {
    if (storageError) return getSaveErrorMessage(storageError);
    if (form.submitCount === 0 || form.isValid) return undefined;
    // A field that is too long shows its own error, but may be scrolled out of view.
    return typeof form.errors.emotions === 'string'
      ? translateErrorCode(form.errors.emotions)
      : t('sync:errors.too_long');
  };

  return {
    form,
    hasChanges,
    isDraftRestored,
    errorMessage: getErrorMessage(),
    // The Journal lists the draft of a new entry, but the draft of an edit would be out of sight.
    isLeaveGuarded: hasChanges && !isClosing && (entryId !== undefined || storageError !== null),
    resetEditor,
    deleteDraft
  };
};
