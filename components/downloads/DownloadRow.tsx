import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { ContentSummary } from '@/components/content/ContentSummary';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { usePlayItem } from '@/hooks/usePlayItem';
import trashIcon from '@iconify-icons/mdi/trash-can-outline';
import type { ContentItem } from '@leeward/domain';

import { formatMegabytes } from './formatMegabytes';

type Props = { item: ContentItem; byteCount: number; onRemove: () => void };

export const DownloadRow = ({ item, byteCount, onRemove }: Props) => {
  const { t } = useTranslation('downloads');
  const playItem = usePlayItem();
  return (
    <Card hasPadding={false} className="flex-row items-center pr-2">
      <Pressable
        role="button"
        onPress={() => playItem(item)}
        className="flex-1 flex-row items-center gap-2.5 p-2.5 active:opacity-70"
      >
        <ContentSummary item={item} detail={formatMegabytes(byteCount)} />
      </Pressable>
      <IconButton icon={trashIcon} color="mist" label={t('removeItem', { title: item.title })} onPress={onRemove} />
    </Card>
  );
};
