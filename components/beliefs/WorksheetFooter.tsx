import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';

import type { WorksheetState } from './useWorksheetState';

export const WorksheetFooter = ({ worksheet }: { worksheet: WorksheetState }) => {
  const { t } = useTranslation(['beliefs', 'common']);
  const { step, stepIndex, isReviewNext, setStepIndex, showNextPage, saveAndClose } = worksheet;
  if (!step) return <Button label={t('common:actions.done')} onPress={saveAndClose} />;

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {stepIndex > 0 && (
        <Button
          variant="secondary"
          className="grow"
          label={t('previousStep')}
          onPress={() => setStepIndex(stepIndex - 1)}
        />
      )}
      <Button
        className="grow-[3]"
        label={t(isReviewNext ? 'review.open' : 'common:actions.next')}
        onPress={showNextPage}
      />
    </View>
  );
};
