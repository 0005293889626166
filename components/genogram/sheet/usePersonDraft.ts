import { useDraft } from '@/hooks/useDraft';
import type { PersonFormValues } from '@leeward/domain';

/** Holds only the fields that the user changed, so that an old draft does not revert the others. */
export const usePersonDraft = (formKey: string) => useDraft<Partial<PersonFormValues>>(`genogramPerson:${formKey}`);
