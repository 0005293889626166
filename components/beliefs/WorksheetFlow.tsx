import { useTranslation } from 'react-i18next';
import { FormikProvider } from 'formik';
import { EarlierVersionsButton } from '@/components/sync/EarlierVersionsButton';
import { DeleteRecordButton } from '@/components/writing/DeleteRecordButton';
import { LeaveGuard } from '@/components/writing/LeaveGuard';
import { WritingScreen } from '@/components/writing/WritingScreen';
import { WORKSHEET_STEPS, WORKSHEET_TEXT_FIELDS } from '@leeward/domain';

import { ReviewPage } from './ReviewPage';
import { StepPage } from './StepPage';
import { useWorksheetState, type WorksheetInput } from './useWorksheetState';
import { WorksheetFooter } from './WorksheetFooter';

export const WorksheetFlow = (input: WorksheetInput) => {
  const { t } = useTranslation('beliefs');
  const { worksheetId, storedData } = input;
  const worksheet = useWorksheetState(input);
  const { form, step, stepIndex } = worksheet;

  return (
    <FormikProvider value={form}>
      <WritingScreen
        title={step ? t('stepCount', { step: stepIndex + 1, total: WORKSHEET_STEPS.length }) : t('worksheet')}
        actions={
          storedData && (
            <DeleteRecordButton
              kind="beliefWorksheet"
              id={worksheetId}
              label={t('delete')}
              question={t('deleteTitle')}
              deletedMessage={t('deleted')}
              onDeleted={worksheet.closeScreen}
            />
          )
        }
        texts={WORKSHEET_TEXT_FIELDS.map((field) => form.values[field])}
        errorMessage={worksheet.errorMessage}
        pageIndex={stepIndex}
        footer={<WorksheetFooter worksheet={worksheet} />}
      >
        <EarlierVersionsButton
          kind="beliefWorksheet"
          id={worksheetId}
          hasUnsavedChanges={worksheet.hasUnsavedChanges}
          onRestore={worksheet.restoreVersion}
        />
        {step ? (
          <StepPage key={step} step={step} />
        ) : (
          <ReviewPage
            worksheet={form.values}
            onEdit={(editedStep) => worksheet.setStepIndex(WORKSHEET_STEPS.indexOf(editedStep))}
          />
        )}
      </WritingScreen>
      <LeaveGuard isActive={worksheet.hasUnsavedChanges} />
    </FormikProvider>
  );
};
