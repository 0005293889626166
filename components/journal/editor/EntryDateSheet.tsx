import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import moment from 'moment';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DateTimeInput } from '@/components/ui/date-input/DateTimeInput';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { findEntryDateError } from '@leeward/domain';

type Props = { initialDate: Date; onSelect: (date: Date) => void; onClose: () => void };

export const EntryDateSheet = ({ initialDate, onSelect, onClose }: Props) => {
  const { t } = useTranslation(['journal', 'common']);
  const [now] = useState(() => new Date());
  const [date, setDate] = useState(initialDate);
  // An unchanged date is not applied, so the entry keeps the UTC offset where it was written.
  const isChanged = date !== initialDate;
  const errorCode = isChanged ? findEntryDateError(date, now) : null;

  const selectDate = (selectedDate: Date) => {
    onSelect(selectedDate);
    onClose();
  };

  return (
    <Sheet isOpen title={t('editor.dateTitle')} onClose={onClose}>
      <View className="flex-row flex-wrap gap-x-2">
        <Chip label={t('editor.now')} onPress={() => selectDate(now)} />
        <Chip label={t('yesterday')} onPress={() => selectDate(moment(now).subtract(1, 'day').toDate())} />
      </View>
      <DateTimeInput
        label={t('editor.dateAndTime')}
        mode="datetime"
        value={date}
        maximumDate={now}
        onChange={setDate}
      />
      {errorCode && <Notice isError message={t(`errors.${errorCode}`)} />}
      <Button
        label={t('common:actions.done')}
        isDisabled={errorCode !== null}
        onPress={isChanged ? () => selectDate(date) : onClose}
      />
    </Sheet>
  );
};
