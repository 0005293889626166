import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContentCover } from '@/components/content/ContentCover';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { cancelDownload, startDownload, type Transfer } from '@/stores/downloadStore';
import closeIcon from '@iconify-icons/mdi/close';
import retryIcon from '@iconify-icons/mdi/refresh';

export const TransferRow = ({ transfer: { item, progress, errorCode } }: { transfer: Transfer }) => {
  const { t } = useTranslation('downloads');
  const { title } = item;
  return (
    <Card hasPadding={false} className="gap-2 p-2.5">
      <View className="flex-row items-center">
        <ContentCover coverUrl={item.coverUrl} />
        <Text variant="strong" className="ml-3 flex-1">
          {title}
        </Text>
        {errorCode && (
          <IconButton
            icon={retryIcon}
            color="sea"
            label={t('retryItem', { title })}
            onPress={() => startDownload(item)}
          />
        )}
        <IconButton
          icon={closeIcon}
          color="mist"
          label={t('cancelItem', { title })}
          onPress={() => cancelDownload(item.id)}
        />
      </View>
      {errorCode ? (
        <Text role="alert" variant="small" color="danger">
          {t(`failures.${errorCode}`)}
        </Text>
      ) : (
        <ProgressBar label={title} progress={progress} />
      )}
    </Card>
  );
};
