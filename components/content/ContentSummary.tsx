import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import type { ContentItem } from '@leeward/domain';

import { ContentCover } from './ContentCover';

/** `detail` follows the item's type, and `children` follow its tags. */
type Props = { item: ContentItem; detail: string; children?: ReactNode };

export const ContentSummary = ({ item, detail, children }: Props) => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <>
      {!isLargeText && <ContentCover coverUrl={item.coverUrl} />}
      <View className="flex-1 pl-0.5">
        <Text variant="strong">{item.title}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="small">{`${t(`contentTypes.${item.type}`)} · ${detail}`}</Text>
          {item.isPremium && <Tag isCompact color="lamp" label={t('premium')} />}
          {children}
        </View>
      </View>
    </>
  );
};
