import { useDraft } from '@/hooks/useDraft';
import type { PersonFormValues, RelationChoice, RelativeRole } from '@leeward/domain';

/** How a new relative is related. `isLinkedByKey` overrides the default of a suggested link. */
export type RelationValues = { choice: RelationChoice<RelativeRole>; isLinkedByKey: Record<string, boolean> };

export type FormValues = PersonFormValues & { relation?: RelationValues };

/** Holds only the fields that the user changed, so that an old draft does not revert the others. */
export const usePersonDraft = (formKey: string) => useDraft<Partial<FormValues>>(`genogramPerson:${formKey}`);
