import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageCard } from '@/components/ui/MessageCard';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useRecord } from '@/hooks/useRecords';
import { useRouteParams } from '@/hooks/useRouteParams';
import notebookIcon from '@iconify-icons/mdi/notebook-outline';

import { EntryEditor } from './editor/EntryEditor';
import { useEntryDraft } from './useEntryDraft';

const EntryLoader = ({ entryId }: { entryId: string | undefined }) => {
  const { t } = useTranslation('journal');
  const { record, isLoaded: isRecordLoaded } = useRecord('journalEntry', entryId);
  const draftStore = useEntryDraft(entryId);
  const isLoaded = isRecordLoaded && draftStore.isLoaded;

  // An open editor stays open, with its text, if another device deletes the entry.
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  if (!isEditorOpen && isLoaded && (!entryId || record || draftStore.draft)) setIsEditorOpen(true);

  if (isEditorOpen) return <EntryEditor entryId={entryId} storedData={record?.data ?? null} draftStore={draftStore} />;
  return (
    <Screen title={t(entryId ? 'editor.title' : 'newEntry')}>
      {isLoaded ? (
        <MessageCard
          icon={notebookIcon}
          color="mist"
          title={t('editor.missingTitle')}
          message={t('record.missingMessage')}
        />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
};

export const JournalEditorScreen = () => {
  const entryId = useRouteParams<'JournalEditor'>()?.entryId;
  return <EntryLoader key={entryId} entryId={entryId} />;
};
