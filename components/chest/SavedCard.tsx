import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { showSaveError } from '@/hooks/showSaveError';
import { saveRecord } from '@/hooks/useRecords';
import { showToast } from '@/stores/toastStore';
import { formatDate } from '@/utils/dates';
import trashIcon from '@iconify-icons/mdi/trash-can-outline';
import type { ContentItem } from '@leeward/domain';

import { InspirationCard } from './InspirationCard';

const SKIES = ['dusk', 'violet', 'deep', 'ember'] as const;

type Props = { date: string; card: ContentItem };

export const SavedCard = ({ date, card }: Props) => {
  const { t } = useTranslation(['chest', 'common']);
  const setSaved = (savedByUser: boolean) =>
    saveRecord('dailyCard', date, { date, contentItemId: card.id, savedByUser });
  const undoAction = { label: t('common:actions.undo'), onPress: () => setSaved(true).catch(showSaveError) };
  const removeCard = () =>
    setSaved(false).then(() => showToast({ message: t('cardRemoved'), action: undoAction }), showSaveError);

  return (
    <InspirationCard
      sky={SKIES[new Date(date).getUTCDate() % SKIES.length] ?? 'dusk'}
      label={formatDate(date)}
      text={card.title}
      action={
        <IconButton
          icon={trashIcon}
          color="mist"
          size={20}
          label={t('removeCard', { date: formatDate(date) })}
          onPress={removeCard}
        />
      }
    />
  );
};
