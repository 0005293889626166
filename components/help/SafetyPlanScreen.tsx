import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useRecord } from '@/hooks/useRecords';
import { EMPTY_SAFETY_PLAN, SAFETY_PLAN_ID } from '@leeward/domain';

import { PlanEditor } from './safety-plan/PlanEditor';
import { PlanReader } from './safety-plan/PlanReader';
import { useSafetyPlanDraft } from './safety-plan/useSafetyPlanDraft';

/** Always opens for reading, even with a draft: in a crisis the contacts must be one tap away. */
export const SafetyPlanScreen = () => {
  const { t } = useTranslation('help');
  const { record, isLoaded } = useRecord('safetyPlan', SAFETY_PLAN_ID);
  const draftStore = useSafetyPlanDraft();
  const [isEditing, setIsEditing] = useState(false);
  const [hasSaved, setHasSaved] = useState(false);
  // `draftStore.draft` is the value at mount, which a save makes obsolete.
  const draft = hasSaved ? undefined : draftStore.draft;

  const closeEditor = () => {
    setHasSaved(true);
    setIsEditing(false);
  };

  if (!isLoaded || !draftStore.isLoaded) {
    return (
      <Screen title={t('plan.title')}>
        <Spinner />
      </Screen>
    );
  }
  if (isEditing) {
    return <PlanEditor storedData={record?.data ?? null} draftStore={{ ...draftStore, draft }} onSaved={closeEditor} />;
  }
  return (
    <PlanReader
      plan={record?.data ?? EMPTY_SAFETY_PLAN}
      hasDraft={draft !== undefined}
      onEdit={() => setIsEditing(true)}
    />
  );
};
