import { useDraft } from '@/hooks/useDraft';
import type { SafetyPlanData } from '@leeward/domain';

/** `baseData` is the stored plan that the draft started from, or null if there was none. */
type SafetyPlanDraft = { values: SafetyPlanData; baseData: SafetyPlanData | null };

export const useSafetyPlanDraft = () => useDraft<SafetyPlanDraft>('safetyPlan');
