import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMaps } from '@/hooks/useMaps';

import { MapHistoryCard } from './MapHistoryCard';
import { MapPrompt } from './MapPrompt';

export const MapHistoryScreen = () => {
  const { t } = useTranslation('map');
  const maps = useMaps();
  return (
    <Screen title={t('history.title')}>
      <Text color="mist">{t('history.message')}</Text>
      {!maps.data && <QueryFallback query={maps} />}
      {maps.data?.length === 0 && <MapPrompt />}
      {maps.data?.map((map, index) => (
        <MapHistoryCard key={map.id} map={map} previousMap={maps.data[index + 1]} />
      ))}
    </Screen>
  );
};
