import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormikContext } from 'formik';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { RatingSlider } from '@/components/writing/RatingSlider';
import { type BeliefWorksheetData, MAX_BELIEF_STRENGTH } from '@leeward/domain';

// A thumb cannot select one of 101 positions.
const STRENGTH_INCREMENT = 5;

const StrengthSlider = ({ name, label }: { name: 'strengthBefore' | 'strengthAfter'; label: string }) => {
  const { t } = useTranslation('beliefs');
  const { values, setFieldValue } = useFormikContext<BeliefWorksheetData>();
  const strength = values[name] ?? values.strengthBefore;
  return (
    <RatingSlider
      label={label}
      valueText={t('strength.value', { strength })}
      value={strength}
      maximumValue={MAX_BELIEF_STRENGTH}
      increment={STRENGTH_INCREMENT}
      color={name === 'strengthBefore' ? 'lamp' : 'sea'}
      onChange={(value) => void setFieldValue(name, Math.round(value / STRENGTH_INCREMENT) * STRENGTH_INCREMENT)}
    />
  );
};

/** The first step rates the thought before it is examined. The last step rates it again. */
export const StrengthFields = ({ isLastStep }: { isLastStep: boolean }) => {
  const { t } = useTranslation('beliefs');
  return (
    <Card>
      <StrengthSlider name="strengthBefore" label={t(isLastStep ? 'strength.before' : 'strength.question')} />
      {isLastStep && <StrengthSlider name="strengthAfter" label={t('strength.after')} />}
      <View className="-mt-1 flex-row justify-between gap-3">
        <Text variant="caption" className="shrink">
          {t('strength.minimum')}
        </Text>
        <Text variant="caption" className="shrink text-right">
          {t('strength.maximum')}
        </Text>
      </View>
    </Card>
  );
};
