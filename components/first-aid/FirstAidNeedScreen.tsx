import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContentRow } from '@/components/content/ContentRow';
import { IconBadge } from '@/components/ui/IconBadge';
import { Notice } from '@/components/ui/Notice';
import { PageHeading } from '@/components/ui/PageHeading';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useRouteParams } from '@/hooks/useRouteParams';
import cloudOffIcon from '@iconify-icons/mdi/cloud-off-outline';
import { FIRST_AID_NEEDS } from '@leeward/domain';

import { FirstAidScreen } from './FirstAidScreen';
import { NEED_APPEARANCE } from './needAppearance';
import { TalkToSomeoneCard } from './TalkToSomeoneCard';
import { useRankedItems } from './useRankedItems';

export const FirstAidNeedScreen = () => {
  const { t } = useTranslation('firstAid');
  const { need } = useRouteParams<'FirstAidNeed'>();
  const { rankedItems, isPartialKit } = useRankedItems(need);
  const isLargeText = useIsLargeText();
  // A link can hold any text.
  if (!FIRST_AID_NEEDS.includes(need)) return <FirstAidScreen />;

  return (
    <Screen title={t('title')}>
      <View className={isLargeText ? 'gap-3' : 'flex-row items-center gap-3'}>
        <IconBadge {...NEED_APPEARANCE[need]} size={48} />
        <PageHeading title={t(`needs.${need}`)} />
      </View>
      <Text color="mist">{t(`introductions.${need}`)}</Text>
      {rankedItems.map(({ item, hasHelped }) => (
        <ContentRow key={item.id} item={item} firstAidNeed={need}>
          <View className="items-start gap-1.5 px-3 pb-3">
            {hasHelped && <Tag isCompact label={t('hasHelped')} />}
            <Text variant="small">{item.description}</Text>
          </View>
        </ContentRow>
      ))}
      {isPartialKit && <Notice icon={cloudOffIcon} message={t('partialKit')} />}
      <TalkToSomeoneCard />
    </Screen>
  );
};
