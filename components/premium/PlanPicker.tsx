import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RadioOption } from '@/components/ui/RadioOption';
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
    <View role="radiogroup" aria-label={t('choosePlan')} className="gap-2">
      {plans.map((plan) => (
        <RadioOption
          key={plan.id}
          label={t(`plans.${plan.period}.name`)}
          description={describePlan(plan)}
          isSelected={plan.id === selectedPlan.id}
          onPress={() => onSelect(plan)}
        />
      ))}
    </View>
  );
};
