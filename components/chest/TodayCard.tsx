import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useDailyCard } from '@/hooks/useDailyCard';
import chestIcon from '@iconify-icons/mdi/treasure-chest';

import { InspirationCard } from './InspirationCard';

export const TodayCard = () => {
  const { t } = useTranslation('chest');
  const { card, isLoading, isSaved, toggleSaved } = useDailyCard();
  return (
    <InspirationCard
      sky="dusk"
      label={t(isSaved ? 'todaySaved' : 'today')}
      text={card?.title ?? (isLoading ? '' : t('defaultCard'))}
      action={
        card && (
          <IconButton
            icon={chestIcon}
            color={isSaved ? 'lamp' : 'ink'}
            label={t(isSaved ? 'removeToday' : 'saveToday')}
            onPress={toggleSaved}
          />
        )
      }
    />
  );
};
