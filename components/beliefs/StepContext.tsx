import { useTranslation } from 'react-i18next';
import { useFormikContext } from 'formik';
import { LabeledCard } from '@/components/ui/LabeledCard';
import { Text } from '@/components/ui/Text';
import { useRecord } from '@/hooks/useRecords';
import { type BeliefWorksheetData, getEntryExcerpt, type WorksheetStep } from '@leeward/domain';

/** What the step is about: the thought, or on the first step the journal entry that the worksheet started from. */
export const StepContext = ({ step }: { step: WorksheetStep }) => {
  const { t } = useTranslation('beliefs');
  const { values } = useFormikContext<BeliefWorksheetData>();
  const { record: entry } = useRecord('journalEntry', values.journalEntryId ?? undefined);
  const isFirstStep = step === 'thought';
  const text = isFirstStep ? entry && getEntryExcerpt(entry.data) : values.thought;
  if (!text) return null;

  return (
    <LabeledCard label={t(isFirstStep ? 'fromEntry' : 'steps.thought.label')} tint="lamp">
      <Text numberOfLines={3}>{text}</Text>
    </LabeledCard>
  );
};
