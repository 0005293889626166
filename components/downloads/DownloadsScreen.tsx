import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { useOpenLibrary } from '@/hooks/useOpenLibrary';
import { usePracticeItems } from '@/hooks/usePracticeItems';
import { useDownloadStore } from '@/stores/downloadStore';
import downloadIcon from '@iconify-icons/mdi/tray-arrow-down';
import type { ContentItem } from '@leeward/domain';

import { DownloadRow } from './DownloadRow';
import { formatMegabytes } from './formatMegabytes';
import { RemoveDownloadsDialog } from './RemoveDownloadsDialog';
import { TransferRow } from './TransferRow';

export const DownloadsScreen = () => {
  const { t } = useTranslation(['downloads', 'library']);
  const openLibrary = useOpenLibrary();
  const { itemsById } = usePracticeItems();
  const state = useDownloadStore();
  const [itemsToRemove, setItemsToRemove] = useState<ContentItem[]>([]);

  const transfers = Object.values(state.transfers);
  const downloads = Object.values(state.downloads)
    .sort((first, second) => second.downloadedAt.localeCompare(first.downloadedAt))
    .map(({ item, bytes }) => ({ item: itemsById.get(item.id) ?? item, bytes }));
  const totalBytes = downloads.reduce((sum, { bytes }) => sum + bytes, 0);
  const isEmpty = state.isLoaded && downloads.length + transfers.length === 0;

  return (
    <Screen title={t('title')}>
      {!state.isLoaded && <Spinner />}
      {isEmpty && (
        <MessageCard
          icon={downloadIcon}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('library:open'), onPress: openLibrary }}
        />
      )}
      {transfers.map((transfer) => (
        <TransferRow key={transfer.item.id} transfer={transfer} />
      ))}
      {downloads.length > 0 && (
        <Section title={t('total', { size: formatMegabytes(totalBytes) })}>
          {downloads.map(({ item, bytes }) => (
            <DownloadRow key={item.id} item={item} byteCount={bytes} onRemove={() => setItemsToRemove([item])} />
          ))}
        </Section>
      )}
      {downloads.length > 1 && (
        <Button
          variant="dangerText"
          label={t('removeAll')}
          onPress={() => setItemsToRemove(downloads.map(({ item }) => item))}
        />
      )}
      <RemoveDownloadsDialog items={itemsToRemove} onClose={() => setItemsToRemove([])} />
    </Screen>
  );
};
