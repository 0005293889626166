import { useTranslation } from 'react-i18next';
import { EarlierVersionsButton } from '@/components/sync/EarlierVersionsButton';
import { Button } from '@/components/ui/Button';
import { PageHeading } from '@/components/ui/PageHeading';
import { Screen } from '@/components/ui/Screen';
import { DeleteRecordButton } from '@/components/writing/DeleteRecordButton';
import { useGoBack } from '@/hooks/useGoBack';
import { useToday } from '@/hooks/useToday';
import pencilIcon from '@iconify-icons/mdi/pencil-outline';
import type { JournalEntry } from '@leeward/domain';

import { formatEntryDay, formatEntryTime } from '../entryDates';

import { EntryContent } from './EntryContent';
import { StartWorksheetRow } from './StartWorksheetRow';

type Props = { entry: JournalEntry; onEdit: () => void };

export const EntryReader = ({ entry: { id, data }, onEdit }: Props) => {
  const { t } = useTranslation(['journal', 'common']);
  const goBack = useGoBack();
  const today = useToday();

  return (
    <Screen
      title={t('editor.title')}
      actions={
        <DeleteRecordButton
          kind="journalEntry"
          id={id}
          label={t('editor.delete')}
          question={t('editor.deleteTitle')}
          deletedMessage={t('editor.deleted')}
          onDeleted={goBack}
        />
      }
      footer={<Button variant="secondary" icon={pencilIcon} label={t('common:actions.edit')} onPress={onEdit} />}
    >
      <PageHeading title={formatEntryDay(data, today)} subtitle={formatEntryTime(data)} />
      {/* The page shows the stored record, so a restored version appears by itself. */}
      <EarlierVersionsButton kind="journalEntry" id={id} onRestore={() => undefined} />
      <EntryContent entry={data} />
      <StartWorksheetRow entryId={id} />
    </Screen>
  );
};
