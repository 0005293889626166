import { useTranslation } from 'react-i18next';
import { RadioRows } from '@/components/ui/RadioGroup';
import type { Plan } from '@/services/billing';

import { getYearlySavingPercent } from './getYearlySavingPercent';

type Props = { plans: Plan[]; selectedPlan: Plan; onSelect: (plan: Plan) => void };

export const PlanPicker = ({ plans, selectedPlan, onSelect }: Props) => {
  const { t } = useTranslation('premium');
  const savingPercent = getYearlySavingPercent(plans);

  const describePlan = ({ period, displayPrice }: Plan) => {
    const price = t(`plans.${period}.price`, { price: displayPrice });
    return period === 'yearly' && savingPercent > 0 ? `${price} · ${t('saving', { percent: savingPercent })}` : price;
  };

  return (
    <RadioRows
      label={t('choosePlan')}
      options={plans}
      value={selectedPlan}
      getOptionLabel={({ period }) => t(`plans.${period}.name`)}
      getOptionDescription={describePlan}
      onChange={onSelect}
    />
  );
};
