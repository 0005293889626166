import { useTranslation } from 'react-i18next';
import { useField } from 'formik';
import { Notice } from '@/components/ui/Notice';
import { RadioRows } from '@/components/ui/RadioGroup';
import { type BeliefWorksheetData, SERVES_ANSWERS } from '@leeward/domain';

export const ServesField = () => {
  const { t } = useTranslation('beliefs');
  const [{ value }, { error, touched }, { setValue }] = useField<BeliefWorksheetData['serves']>('serves');
  return (
    <>
      {touched && error ? <Notice isError message={t('chooseAnswer')} /> : null}
      <RadioRows
        label={t('steps.serves.label')}
        options={SERVES_ANSWERS}
        value={value}
        getOptionLabel={(answer) => t(`serves.${answer}.label`)}
        getOptionDescription={(answer) => t(`serves.${answer}.description`)}
        onChange={(answer) => void setValue(answer)}
      />
    </>
  );
};
