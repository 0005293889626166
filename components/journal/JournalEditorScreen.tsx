import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageCard } from '@/components/ui/MessageCard';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useRecord } from '@/hooks/useRecords';
import { useRouteParams } from '@/hooks/useRouteParams';
import notebookIcon from '@iconify-icons/mdi/notebook-outline';

import { EntryEditor } from './editor/EntryEditor';
import { EntryReader } from './reader/EntryReader';
import { useEntryDraft } from './useEntryDraft';

/** A stored entry opens for reading, unless it has a draft. */
const EntryPage = ({ entryId }: { entryId: string | undefined }) => {
  const { t } = useTranslation('journal');
  const { record, isLoaded: isRecordLoaded } = useRecord('journalEntry', entryId);
  const draftStore = useEntryDraft(entryId);
  const [isEditing, setIsEditing] = useState(false);

  if (!isRecordLoaded || !draftStore.isLoaded) {
    return (
      <Screen title={t(entryId ? 'editor.title' : 'newEntry')}>
        <Spinner />
      </Screen>
    );
  }
  // The editor needs no record, so it keeps its text if another device deletes the entry.
  if (isEditing || !entryId || draftStore.draft) {
    return <EntryEditor entryId={entryId} storedData={record?.data ?? null} draftStore={draftStore} />;
  }
  if (record) return <EntryReader entry={record} onEdit={() => setIsEditing(true)} />;
  return (
    <Screen title={t('editor.title')}>
      <MessageCard
        icon={notebookIcon}
        color="mist"
        title={t('editor.missingTitle')}
        message={t('record.missingMessage')}
      />
    </Screen>
  );
};

export const JournalEditorScreen = () => {
  const entryId = useRouteParams<'JournalEditor'>()?.entryId;
  return <EntryPage key={entryId} entryId={entryId} />;
};
