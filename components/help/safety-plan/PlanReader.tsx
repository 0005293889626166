import { useTranslation } from 'react-i18next';
import { EarlierVersionsButton } from '@/components/sync/EarlierVersionsButton';
import { SyncStatusLine } from '@/components/sync/SyncStatusLine';
import { IconButton } from '@/components/ui/IconButton';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { NoRecordsCard } from '@/components/writing/NoRecordsCard';
import { showToast } from '@/stores/toastStore';
import planIcon from '@iconify-icons/mdi/lighthouse-on';
import editIcon from '@iconify-icons/mdi/pencil-outline';
import { listFilledSafetySteps, SAFETY_PLAN_ID, type SafetyPlanData } from '@leeward/domain';

import { RegionNumbers } from '../RegionNumbers';

import { StepCard } from './StepCard';

type Props = { plan: SafetyPlanData; hasDraft: boolean; onEdit: () => void };

export const PlanReader = ({ plan, hasDraft, onEdit }: Props) => {
  const { t } = useTranslation('help');
  const filledSteps = listFilledSafetySteps(plan);
  const isEmpty = filledSteps.length === 0;

  return (
    <Screen
      title={t('plan.title')}
      actions={!isEmpty && <IconButton icon={editIcon} color="sea" label={t('plan.edit')} onPress={onEdit} />}
    >
      {hasDraft && (
        <RowCard
          tint="lamp"
          icon={editIcon}
          title={t('plan.draftTitle')}
          subtitle={t('plan.draftMessage')}
          onPress={onEdit}
        />
      )}
      <EarlierVersionsButton
        kind="safetyPlan"
        id={SAFETY_PLAN_ID}
        onRestore={() => showToast({ message: t('plan.saved') })}
      />
      {isEmpty && !hasDraft && (
        <NoRecordsCard
          icon={planIcon}
          title={t('plan.empty.title')}
          message={t('plan.empty.message')}
          action={{ label: t('plan.empty.action'), onPress: onEdit }}
        />
      )}
      {!isEmpty && <Text color="mist">{t('plan.instruction')}</Text>}
      {filledSteps.map((step) => (
        <StepCard key={step} plan={plan} step={step} />
      ))}
      <RegionNumbers />
      <SyncStatusLine />
    </Screen>
  );
};
