import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { usePlans, usePurchase } from '@/hooks/usePurchase';
import type { Billing } from '@/services/billing';
import clockCheckIcon from '@iconify-icons/mdi/clock-check-outline';
import cloudAlertIcon from '@iconify-icons/mdi/cloud-alert';
import type { PlanPeriod } from '@leeward/domain';

import { PlanPicker } from './PlanPicker';
import { PurchaseNotice } from './PurchaseNotice';

export const PurchasePanel = ({ billing }: { billing: Billing }) => {
  const { t } = useTranslation(['premium', 'common']);
  const { data: plans = [], isFetching, refetch } = usePlans(billing);
  const { runAction, runningAction, outcome, error, isAwaitingDelivery } = usePurchase(billing);
  const [period, setPeriod] = useState<PlanPeriod>('monthly');
  const plan = plans.find((candidate) => candidate.period === period) ?? plans[0];

  if (isAwaitingDelivery) {
    return (
      <>
        <MessageCard icon={clockCheckIcon} title={t('undelivered.title')} message={t('undelivered.message')} />
        <Button
          variant="secondary"
          label={t('common:actions.retry')}
          isLoading={runningAction === 'redeliver'}
          onPress={() => runAction({ type: 'redeliver' })}
        />
      </>
    );
  }

  return (
    <>
      {plan && <PlanPicker plans={plans} selectedPlan={plan} onSelect={(selected) => setPeriod(selected.period)} />}
      {!plan && isFetching && <Spinner />}
      {!plan && !isFetching && (
        <MessageCard
          icon={cloudAlertIcon}
          color="lamp"
          title={t('plansFailed')}
          message={t('errors.store_unavailable')}
          action={{ label: t('common:actions.retry'), onPress: () => void refetch() }}
        />
      )}
      <PurchaseNotice outcome={outcome} error={error} />
      {plan && (
        <>
          <Button
            label={t(`plans.${plan.period}.buy`, { price: plan.displayPrice })}
            isLoading={runningAction === 'buy'}
            isDisabled={runningAction === 'restore'}
            onPress={() => runAction({ type: 'buy', planId: plan.id })}
          />
          <Text variant="caption" className="text-center">
            {t(`plans.${plan.period}.terms`, { price: plan.displayPrice })}
          </Text>
        </>
      )}
      <Button
        variant="text"
        isCompact
        label={t('restore')}
        isLoading={runningAction === 'restore'}
        isDisabled={runningAction === 'buy'}
        onPress={() => runAction({ type: 'restore' })}
      />
    </>
  );
};
