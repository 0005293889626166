import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useField } from 'formik';
import { Notice } from '@/components/ui/Notice';
import { RadioOption } from '@/components/ui/RadioOption';
import { type BeliefWorksheetData, SERVES_ANSWERS } from '@leeward/domain';

export const ServesField = () => {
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
