import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { JournalEntry, JournalPeriod } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

import { formatEntryDay } from '../entryDates';

const INITIAL_NOTE_COUNT = 3;

export const DifferentlySection = ({ period }: { period: JournalPeriod }) => {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const entries = period.entries.filter(({ data }) => data.differentlyNote.trim() !== '');
  if (entries.length === 0) return null;

  const renderNote = ({ id, data }: JournalEntry) => (
    <Card key={id} tint="sea" className="gap-1" onPress={() => navigation.navigate('JournalEditor', { entryId: id })}>
      <Text variant="overline" color="sea">
        {formatEntryDay(data, period.lastDay)}
      </Text>
      <Text variant="quote" numberOfLines={5}>
        {data.differentlyNote}
      </Text>
    </Card>
  );

  return (
    <Section title={t('fields.differentlyNote')}>
      <PagedList items={entries} initialCount={INITIAL_NOTE_COUNT} renderItem={renderNote} />
    </Section>
  );
};
