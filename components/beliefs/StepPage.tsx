import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { WORKSHEET_STEPS, type WorksheetStep } from '@leeward/domain';

import { StepContext } from './StepContext';
import { StepFields } from './StepFields';

export const StepPage = ({ step }: { step: WorksheetStep }) => {
  const { t } = useTranslation('beliefs');
  const question = t(`steps.${step}.question`);
  // Screen reader focus stays on the footer's button when the step changes.
  useEffect(() => AccessibilityInfo.announceForAccessibility(question), [question]);

  return (
    <>
      <ProgressBar label={t('worksheet')} progress={(WORKSHEET_STEPS.indexOf(step) + 1) / WORKSHEET_STEPS.length} />
      <StepContext step={step} />
      <View className="gap-1 pt-1">
        <Text role="heading" aria-level={2} variant="title">
          {question}
        </Text>
        <Text color="mist">{t(`steps.${step}.prompt`)}</Text>
      </View>
      <StepFields step={step} />
      <View className="mt-1 gap-1 border-l-2 border-outline pl-3">
        <Text variant="overline" color="mist">
          {t('example')}
        </Text>
        <Text variant="small" color="mist">
          {t(`steps.${step}.example`)}
        </Text>
      </View>
    </>
  );
};
