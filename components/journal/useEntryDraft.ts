import { useDraft } from '@/hooks/useDraft';
import type { JournalEntryData } from '@leeward/domain';

/** `baseData` is the stored entry that the draft started from, or null for a new entry. */
type EntryDraft = { values: JournalEntryData; baseData: JournalEntryData | null };

export const useEntryDraft = (entryId = 'new') => useDraft<EntryDraft>(`journalEntry:${entryId}`);
