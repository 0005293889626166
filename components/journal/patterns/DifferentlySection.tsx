import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { JournalPeriod } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

import { formatEntryDay } from '../entryDates';

const INITIAL_NOTE_COUNT = 3;
const PAGE_SIZE = 10;

export const DifferentlySection = ({ period }: { period: JournalPeriod }) => {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_NOTE_COUNT);
  const entries = period.entries.filter(({ data }) => data.differentlyNote.trim() !== '');
  if (entries.length === 0) return null;

  return (
    <Section title={t('fields.differentlyNote')}>
      {entries.slice(0, visibleCount).map(({ id, data }) => (
        <Card
          key={id}
          tint="sea"
          className="gap-1"
          onPress={() => navigation.navigate('JournalEditor', { entryId: id })}
        >
          <Text variant="overline" color="sea">
            {formatEntryDay(data, period.lastDay)}
          </Text>
          <Text variant="quote" numberOfLines={5}>
            {data.differentlyNote}
          </Text>
        </Card>
      ))}
      {entries.length > visibleCount && (
        <Button
          variant="text"
          label={t('patterns.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
};
