import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/utils/dates';
import { type AutopilotMap, type Pattern, PATTERNS } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

type Props = { map: AutopilotMap; previousMap: AutopilotMap | undefined };

export const MapHistoryCard = ({ map, previousMap }: Props) => {
  const { t } = useTranslation(['map', 'common']);
  const navigation = useNavigation();

  const describeChange = (pattern: Pattern, earlierMap: AutopilotMap) => {
    const change = Math.round(map.patternScores[pattern]) - Math.round(earlierMap.patternScores[pattern]);
    if (change === 0) return t('history.unchanged');
    return t(change > 0 ? 'history.up' : 'history.down', { points: Math.abs(change) });
  };

  return (
    <Card className="gap-3" onPress={() => navigation.navigate('Map', { mapId: map.id })}>
      <View>
        <Text variant="overline">{formatDate(map.createdAt)}</Text>
        <Text variant="heading">{t(`patterns.${map.dominantPattern}.title`)}</Text>
      </View>
      {PATTERNS.map((pattern) => (
        <View key={pattern} className="gap-1">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="smallStrong" color={pattern}>
              {t(`common:patterns.${pattern}`)} {Math.round(map.patternScores[pattern])}
            </Text>
            {previousMap && <Text variant="small">{describeChange(pattern, previousMap)}</Text>}
          </View>
          <ProgressBar
            label={t(`common:patterns.${pattern}`)}
            color={pattern}
            progress={map.patternScores[pattern] / 100}
          />
        </View>
      ))}
    </Card>
  );
};
