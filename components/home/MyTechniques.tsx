import { useTranslation } from 'react-i18next';
import { MapPrompt } from '@/components/map/MapPrompt';
import { TechniqueList } from '@/components/map/TechniqueList';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Section } from '@/components/ui/Section';
import { useMaps } from '@/hooks/useMaps';
import { useNavigation } from '@react-navigation/native';

export const MyTechniques = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const maps = useMaps();
  const latestMap = maps.data?.[0];

  return (
    <Section
      title={t('techniques.title')}
      action={latestMap && { label: t('techniques.openMap'), onPress: () => navigation.navigate('Map') }}
    >
      {!maps.data && <QueryFallback query={maps} />}
      {maps.data?.length === 0 && <MapPrompt />}
      {latestMap && <TechniqueList techniqueIds={latestMap.techniqueIds} />}
    </Section>
  );
};
