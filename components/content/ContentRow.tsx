import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AvailabilityMark } from '@/components/downloads/AvailabilityMark';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useNeedsConnection } from '@/hooks/useDownloads';
import { usePlayItem } from '@/hooks/usePlayItem';
import playIcon from '@iconify-icons/mdi/play-circle';
import type { ContentItem, FirstAidNeed } from '@leeward/domain';

import { ContentSummary } from './ContentSummary';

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
  const durationMin = Math.max(1, Math.round(item.durationSec / 60));
  return (
    <Card onPress={() => playItem(item, firstAidNeed)} hasPadding={false}>
      <View className="flex-row items-center gap-2.5 p-2.5">
        <ContentSummary item={item} detail={t('minutes', { count: durationMin })}>
          <AvailabilityMark item={item} />
        </ContentSummary>
        <Icon icon={playIcon} color={needsConnection ? 'outline' : 'sea'} size={32} />
      </View>
      {children}
    </Card>
  );
};
