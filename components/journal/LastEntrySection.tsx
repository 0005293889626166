import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { RowCard } from '@/components/ui/RowCard';
import { Section } from '@/components/ui/Section';
import { useLatestJournalEntry } from '@/hooks/useRecords';
import { useNavigation } from '@react-navigation/native';

import { EntrySummary } from './EntrySummary';

export const LastEntrySection = () => {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const { record, isLoaded } = useLatestJournalEntry();
  if (!isLoaded) return null;

  const startEntry = () => navigation.navigate('JournalEditor');
  if (!record) {
    return (
      <Section title={t('title')}>
        <RowCard title={t('lastEntry.emptyTitle')} subtitle={t('lastEntry.emptyMessage')} onPress={startEntry} />
      </Section>
    );
  }
  return (
    <Section title={t('lastEntry.title')} action={{ label: t('newEntry'), onPress: startEntry }}>
      <Card onPress={() => navigation.navigate('JournalEditor', { entryId: record.id })}>
        <EntrySummary entry={record.data} />
      </Card>
    </Section>
  );
};
