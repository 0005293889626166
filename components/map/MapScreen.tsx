import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useMaps } from '@/hooks/useMaps';
import { useRouteParams } from '@/hooks/useRouteParams';
import historyIcon from '@iconify-icons/mdi/history';
import { useNavigation } from '@react-navigation/native';

import { MapPrompt } from './MapPrompt';
import { MapResult } from './MapResult';
import { RetakeButton } from './RetakeButton';

export const MapScreen = () => {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const mapId = useRouteParams<'Map'>()?.mapId;
  const maps = useMaps();
  const latestMap = maps.data?.[0];
  const map = maps.data?.find(({ id }) => id === mapId) ?? latestMap;

  return (
    <Screen
      title={t(map === latestMap ? 'result.title' : 'result.earlierTitle')}
      actions={
        map &&
        !mapId && (
          <IconButton icon={historyIcon} label={t('history.title')} onPress={() => navigation.navigate('MapHistory')} />
        )
      }
    >
      {!maps.data && <QueryFallback query={maps} />}
      {maps.data?.length === 0 && <MapPrompt />}
      {map && <MapResult key={map.id} map={map} />}
      {map && map === latestMap && <RetakeButton mapCreatedAt={map.createdAt} />}
    </Screen>
  );
};
