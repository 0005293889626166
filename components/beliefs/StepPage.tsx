import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormField } from '@/components/ui/FormField';
import { PageHeading } from '@/components/ui/PageHeading';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { BELIEF_THOUGHT_LIMIT, DEFAULT_TEXT_LIMIT, WORKSHEET_STEPS, type WorksheetStep } from '@leeward/domain';

import { ServesField } from './ServesField';
import { StepContext } from './StepContext';
import { StrengthFields } from './StrengthFields';

type Props = { step: WorksheetStep };

const AnswerField = ({ step }: Props) => {
  const { t } = useTranslation('beliefs');
  if (step === 'serves') return <ServesField />;
  if (step === 'strengthAfter') return <StrengthFields isLastStep />;
  const maxCodePoints = step === 'thought' || step === 'alternative' ? BELIEF_THOUGHT_LIMIT : DEFAULT_TEXT_LIMIT;
  return <FormField multiline name={step} label={t(`steps.${step}.label`)} maxCodePoints={maxCodePoints} />;
};

export const StepPage = ({ step }: Props) => {
  const { t } = useTranslation('beliefs');
  const question = t(`steps.${step}.question`);
  // Screen reader focus stays on the footer's button when the step changes.
  useAnnouncement(question);

  return (
    <>
      <ProgressBar label={t('worksheet')} progress={(WORKSHEET_STEPS.indexOf(step) + 1) / WORKSHEET_STEPS.length} />
      <StepContext step={step} />
      <PageHeading title={question} subtitle={t(`steps.${step}.prompt`)} />
      <AnswerField step={step} />
      <View className="my-1 gap-1 border-l-2 border-outline pl-3">
        <Text variant="overline">{t('example')}</Text>
        <Text variant="small">{t(`steps.${step}.example`)}</Text>
      </View>
      {step === 'thought' && <StrengthFields isLastStep={false} />}
    </>
  );
};
