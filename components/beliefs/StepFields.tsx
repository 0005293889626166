import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useField, useFormikContext } from 'formik';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { RadioOption } from '@/components/ui/RadioOption';
import { Text } from '@/components/ui/Text';
import { RatingSlider } from '@/components/writing/RatingSlider';
import {
  BELIEF_THOUGHT_LIMIT,
  type BeliefWorksheetData,
  DEFAULT_TEXT_LIMIT,
  MAX_BELIEF_STRENGTH,
  SERVES_ANSWERS,
  type WorksheetStep,
  type WorksheetTextField
} from '@leeward/domain';

const STRENGTH_INCREMENT = 5;

const AnswerField = ({ name, maxCodePoints }: { name: WorksheetTextField; maxCodePoints: number }) => {
  const { t } = useTranslation('beliefs');
  const label = t(`steps.${name}.label`);
  return <FormField multiline name={name} label={label} maxCodePoints={maxCodePoints} />;
};

const ServesField = () => {
  const { t } = useTranslation('beliefs');
  const [{ value }, { error, touched }, { setValue }] = useField<BeliefWorksheetData['serves']>('serves');
  return (
    <>
      {touched && error ? <Notice isError message={t('chooseAnswer')} /> : null}
      <View role="radiogroup" aria-label={t('steps.serves.label')} className="gap-2">
        {SERVES_ANSWERS.map((answer) => (
          <RadioOption
            key={answer}
            label={t(`serves.${answer}.label`)}
            description={t(`serves.${answer}.description`)}
            isSelected={answer === value}
            onPress={() => void setValue(answer)}
          />
        ))}
      </View>
    </>
  );
};

const StrengthField = ({ name, label }: { name: 'strengthBefore' | 'strengthAfter'; label: string }) => {
  const { t } = useTranslation('beliefs');
  const { values, setFieldValue } = useFormikContext<BeliefWorksheetData>();
  const strength = values[name] ?? values.strengthBefore;
  return (
    <Card>
      <RatingSlider
        label={label}
        valueText={t('strength.value', { strength })}
        value={strength}
        maximumValue={MAX_BELIEF_STRENGTH}
        increment={STRENGTH_INCREMENT}
        color={name === 'strengthBefore' ? 'lamp' : 'sea'}
        // A thumb cannot hit one of 101 positions.
        onChange={(value) => void setFieldValue(name, Math.round(value / STRENGTH_INCREMENT) * STRENGTH_INCREMENT)}
      />
      <View className="-mt-1 flex-row justify-between gap-3">
        <Text variant="caption" color="mist" className="shrink">
          {t('strength.minimum')}
        </Text>
        <Text variant="caption" color="mist" className="shrink text-right">
          {t('strength.maximum')}
        </Text>
      </View>
    </Card>
  );
};

export const StepFields = ({ step }: { step: WorksheetStep }) => {
  const { t } = useTranslation('beliefs');
  switch (step) {
    case 'thought':
      return (
        <>
          <AnswerField name={step} maxCodePoints={BELIEF_THOUGHT_LIMIT} />
          <StrengthField name="strengthBefore" label={t('strength.question')} />
        </>
      );
    case 'evidenceFor':
    case 'evidenceAgainst':
      return <AnswerField name={step} maxCodePoints={DEFAULT_TEXT_LIMIT} />;
    case 'serves':
      return <ServesField />;
    case 'alternative':
      return <AnswerField name={step} maxCodePoints={BELIEF_THOUGHT_LIMIT} />;
    case 'strengthAfter':
      return (
        <>
          <StrengthField name="strengthAfter" label={t('strength.after')} />
          <StrengthField name="strengthBefore" label={t('strength.before')} />
        </>
      );
  }
};
