import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

import type { TimePickerProps } from './types';

export const TimePicker = ({ time, onConfirm, onClose }: TimePickerProps) => {
  const { t } = useTranslation(['settings', 'common']);
  const [selectedTime, setSelectedTime] = useState(time);
  return (
    <Sheet isOpen title={t('reminder.time')} onClose={onClose}>
      <input
        type="time"
        aria-label={t('reminder.time')}
        value={selectedTime}
        onChange={({ target }) => setSelectedTime(target.value)}
        className="min-h-12 rounded-control border border-outline bg-surface px-3.5 font-regular text-[1rem] text-ink"
      />
      <Button
        label={t('common:actions.save')}
        isDisabled={selectedTime === ''}
        onPress={() => onConfirm(selectedTime)}
      />
    </Sheet>
  );
};
