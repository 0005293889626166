import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContentRow } from '@/components/content/ContentRow';
import { IconBadge } from '@/components/ui/IconBadge';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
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
  // A link can hold any text.
  if (!FIRST_AID_NEEDS.includes(need)) return <FirstAidScreen />;

  return (
    <Screen title={t('title')}>
      <View className="flex-row flex-wrap items-center gap-3">
        <IconBadge {...NEED_APPEARANCE[need]} size={48} />
        <Text role="heading" aria-level={2} variant="title" className="min-w-[11rem] flex-1">
          {t(`needs.${need}`)}
        </Text>
      </View>
      <Text color="mist">{t(`introductions.${need}`)}</Text>
      {rankedItems.map(({ item, hasHelped }) => (
        <ContentRow key={item.id} item={item} firstAidNeed={need}>
          <View className="items-start gap-1.5 px-3 pb-3">
            {hasHelped && <Tag isCompact label={t('hasHelped')} />}
            <Text variant="small" color="mist">
              {item.description}
            </Text>
          </View>
        </ContentRow>
      ))}
      {isPartialKit && <Notice icon={cloudOffIcon} message={t('partialKit')} />}
      <TalkToSomeoneCard />
    </Screen>
  );
};
