import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { isPreinstalled } from '@/services/playback/bundledMedia';
import { cancelDownload, startDownload, useDownloadStore } from '@/stores/downloadStore';
import { showToast } from '@/stores/toastStore';
import storedIcon from '@iconify-icons/mdi/arrow-down-circle';
import stopIcon from '@iconify-icons/mdi/stop';
import downloadIcon from '@iconify-icons/mdi/tray-arrow-down';
import type { ContentItem } from '@leeward/domain';

import { CircularProgress } from './CircularProgress';
import { RemoveDownloadsDialog } from './RemoveDownloadsDialog';

export const DownloadButton = ({ item }: { item: ContentItem }) => {
  const { t } = useTranslation(['downloads', 'common']);
  const isDownloaded = useDownloadStore((state) => item.id in state.downloads);
  const transfer = useDownloadStore((state) => state.transfers[item.id]);
  const [itemsToRemove, setItemsToRemove] = useState<ContentItem[]>([]);

  const downloadItem = async () => {
    const errorCode = await startDownload(item);
    if (!errorCode) return;
    showToast({
      message: t(`failures.${errorCode}`),
      isError: true,
      action: { label: t('common:actions.retry'), onPress: downloadItem }
    });
  };

  const renderButton = () => {
    if (isDownloaded) {
      return <IconButton icon={storedIcon} color="sea" label={t('remove')} onPress={() => setItemsToRemove([item])} />;
    }
    if (isPreinstalled(item.mediaKey)) {
      return (
        <IconButton
          icon={storedIcon}
          color="sea"
          label={t('availableOffline')}
          onPress={() => showToast({ message: t('preinstalled') })}
        />
      );
    }
    if (!transfer || transfer.errorCode) {
      return <IconButton icon={downloadIcon} label={t('download')} onPress={downloadItem} />;
    }
    return (
      <>
        <IconButton
          icon={stopIcon}
          size={16}
          label={t('cancelProgress', { percent: Math.round(transfer.progress * 100) })}
          onPress={() => cancelDownload(item.id)}
        />
        <CircularProgress progress={transfer.progress} />
      </>
    );
  };

  return (
    <View>
      {renderButton()}
      <RemoveDownloadsDialog items={itemsToRemove} onClose={() => setItemsToRemove([])} />
    </View>
  );
};
