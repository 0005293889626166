import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useFormikContext } from 'formik';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import calendarIcon from '@iconify-icons/mdi/calendar-blank-outline';
import chevronDownIcon from '@iconify-icons/mdi/chevron-down';
import { createEntryTime, getEntryWallClock, type JournalEntryData } from '@leeward/domain';

import { formatEntryDay, formatEntryTime } from '../entryDates';

import { EntryDateSheet } from './EntryDateSheet';

export const EntryDateField = () => {
  const { t } = useTranslation('journal');
  const { values, setValues } = useFormikContext<JournalEntryData>();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const dateText = `${formatEntryDay(values, today)}, ${formatEntryTime(values)}`;

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('editor.changeDate', { date: dateText })}
        onPress={() => setIsOpen(true)}
        className="-mb-5 min-h-touch max-w-full flex-row items-center gap-1.5 self-start active:opacity-70"
      >
        <Icon icon={calendarIcon} color="sea" size={18} />
        <Text variant="smallStrong" color="sea" className="shrink">
          {dateText}
        </Text>
        <Icon icon={chevronDownIcon} color="sea" size={18} />
      </Pressable>
      {isOpen && (
        <EntryDateSheet
          initialDate={getEntryWallClock(values)}
          onSelect={(date) => void setValues({ ...values, ...createEntryTime(date) })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
