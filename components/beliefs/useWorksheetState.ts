import { useEffect, useState } from 'react';
import { useFormik } from 'formik';
import { useCloseScreen } from '@/components/writing/useCloseScreen';
import { getSaveErrorMessage } from '@/hooks/useRecords';
import { validateForm } from '@/utils/validateForm';
import {
  type BeliefWorksheetData,
  createWorksheetData,
  finishedWorksheetSchema,
  getResumeStepIndex,
  WORKSHEET_REVIEW_INDEX,
  WORKSHEET_STEPS,
  type WorksheetStep
} from '@leeward/domain';

import { createWorksheetWriter } from './createWorksheetWriter';

export type WorksheetInput = {
  worksheetId: string;
  storedData: BeliefWorksheetData | null;
  /** The journal entry that a new worksheet starts from. */
  entryId: string | undefined;
};

/** The form is never submitted: every change is stored as it is made. */
export const useWorksheetState = ({ worksheetId, storedData, entryId }: WorksheetInput) => {
  const { isClosing, closeScreen } = useCloseScreen();
  const [writer] = useState(() => createWorksheetWriter(worksheetId, storedData));
  const [initialValues] = useState(
    () => storedData ?? createWorksheetData(new Date(), { journalEntryId: entryId ?? null })
  );
  const [stepIndex, setStepIndex] = useState(getResumeStepIndex(initialValues));
  const [saveError, setSaveError] = useState<unknown>(null);

  const validateWorksheet = (values: BeliefWorksheetData) => validateForm(finishedWorksheetSchema, values);
  const form = useFormik({ initialValues, validate: validateWorksheet, onSubmit: () => undefined });
  const { values } = form;

  useEffect(() => {
    writer.writeWorksheet(values).then(() => setSaveError(null), setSaveError);
  }, [writer, values]);

  const showStepError = (invalidStep: WorksheetStep) => {
    setStepIndex(WORKSHEET_STEPS.indexOf(invalidStep));
    void form.setFieldTouched(invalidStep);
  };

  const openReview = () => {
    // An untouched "after" slider shows the "before" value.
    const strengthAfter = values.strengthAfter ?? values.strengthBefore;
    const finishedValues = { ...values, strengthAfter, status: 'done' } as const;
    const errors = validateWorksheet(finishedValues);
    const invalidStep = WORKSHEET_STEPS.find((step) => errors[step]);
    if (invalidStep) return showStepError(invalidStep);
    void form.setValues(finishedValues);
    setStepIndex(WORKSHEET_REVIEW_INDEX);
  };

  const step: WorksheetStep | undefined = WORKSHEET_STEPS[stepIndex];
  // A step that was opened from the review page returns to it.
  const isReviewNext = values.status === 'done' || stepIndex === WORKSHEET_REVIEW_INDEX - 1;

  const showNextPage = () => {
    if (isReviewNext) openReview();
    else if (step && validateWorksheet(values)[step]) showStepError(step);
    else setStepIndex(stepIndex + 1);
  };

  const restoreVersion = (data: BeliefWorksheetData) => {
    writer.setBaseData(data);
    form.resetForm({ values: data });
    setStepIndex(getResumeStepIndex(data));
  };

  return {
    form,
    /** Undefined on the review page. */
    step,
    stepIndex,
    isReviewNext,
    errorMessage: saveError ? getSaveErrorMessage(saveError) : undefined,
    hasUnsavedChanges: saveError !== null && !isClosing,
    setStepIndex,
    showNextPage,
    restoreVersion,
    closeScreen,
    saveAndClose: () => writer.writeWorksheet(values).then(closeScreen, setSaveError)
  };
};

export type WorksheetState = ReturnType<typeof useWorksheetState>;
