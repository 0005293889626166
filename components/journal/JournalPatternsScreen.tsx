import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageCard } from '@/components/ui/MessageCard';
import { RadioChips } from '@/components/ui/RadioGroup';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useJournalEntries } from '@/hooks/useJournalEntries';
import { useToday } from '@/hooks/useToday';
import chartIcon from '@iconify-icons/mdi/chart-box-outline';
import { filterEntries, PERIOD_DAY_COUNTS, type PeriodDayCount, selectPeriod } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

import { PeriodCharts } from './patterns/PeriodCharts';
import { SelectionSheet } from './patterns/SelectionSheet';
import type { EntrySelection } from './patterns/types';

export const JournalPatternsScreen = () => {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const { entries, isLoaded } = useJournalEntries();
  const today = useToday();
  const [dayCount, setDayCount] = useState<PeriodDayCount>(30);
  const [selection, setSelection] = useState<EntrySelection | null>(null);
  const period = useMemo(() => selectPeriod(entries, today, dayCount), [entries, today, dayCount]);
  const hasEntries = period.entries.length > 0;

  return (
    <Screen title={t('patterns.title')} isScrollable={false}>
      <RadioChips
        label={t('patterns.period')}
        options={PERIOD_DAY_COUNTS}
        value={dayCount}
        getOptionLabel={(option) => t(`patterns.periods.${option}`)}
        onChange={setDayCount}
        className="px-5"
      />
      <ScreenScrollView>
        {!isLoaded && <Spinner />}
        {isLoaded && hasEntries && <PeriodCharts period={period} onSelect={setSelection} />}
        {isLoaded && !hasEntries && (
          <MessageCard
            icon={chartIcon}
            title={t('patterns.emptyTitle')}
            message={t('patterns.emptyMessage')}
            action={{ label: t('newEntry'), onPress: () => navigation.navigate('JournalEditor') }}
          />
        )}
      </ScreenScrollView>
      {selection && (
        <SelectionSheet
          title={selection.title}
          entries={filterEntries(period.entries, selection.filter)}
          onClose={() => setSelection(null)}
        />
      )}
    </Screen>
  );
};
