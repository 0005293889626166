import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { clsx } from 'clsx';
import { AvailabilityMark } from '@/components/downloads/AvailabilityMark';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useNeedsConnection } from '@/hooks/useDownloads';
import { usePlayItem } from '@/hooks/usePlayItem';
import playIcon from '@iconify-icons/mdi/play-circle';
import type { ContentItem, FirstAidNeed } from '@leeward/domain';

import { ContentCover } from './ContentCover';

type Props = {
  item: ContentItem;
  firstAidNeed?: FirstAidNeed;
  /** Shown below the row, inside its card. */
  children?: ReactNode;
};

export const ContentRow = ({ item, firstAidNeed, children }: Props) => {
  const { t } = useTranslation();
  const playItem = usePlayItem();
  const needsConnection = useNeedsConnection(item);
  const isLargeText = useIsLargeText();
  return (
    <Card onPress={() => playItem(item, firstAidNeed)} hasPadding={false}>
      <View className={clsx('flex-row items-center gap-3', isLargeText ? 'p-3' : 'p-2.5')}>
        {!isLargeText && <ContentCover coverUrl={item.coverUrl} />}
        <View className="flex-1">
          <Text variant="strong">{item.title}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="small" color="mist">
              {t(`contentTypes.${item.type}`)} ·{' '}
              {t('minutes', { count: Math.max(1, Math.round(item.durationSec / 60)) })}
            </Text>
            {item.isPremium && <Tag isCompact color="lamp" label={t('premium')} />}
            <AvailabilityMark item={item} />
          </View>
        </View>
        <Icon icon={playIcon} color={needsConnection ? 'outline' : 'sea'} size={32} />
      </View>
      {children}
    </Card>
  );
};
