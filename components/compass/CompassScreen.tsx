import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useCompass } from '@/hooks/useCompass';
import type { Compass } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

import { CompassStart } from './CompassStart';
import { EndLinkButton } from './EndLinkButton';
import { InviteDetails } from './InviteDetails';
import { LockedCompass } from './LockedCompass';
import { ReadyCompass } from './ReadyCompass';

const CompassContent = ({ compass }: { compass: Compass }) => {
  switch (compass.state) {
    case 'none':
    case 'ended':
      return <CompassStart state={compass.state} />;
    case 'invited':
      return <InviteDetails invite={compass.invite} />;
    case 'locked':
      return <LockedCompass {...compass} />;
    case 'ready':
      return <ReadyCompass {...compass} />;
  }
};

export const CompassScreen = () => {
  const { t } = useTranslation('compass');
  const navigation = useNavigation();
  const { query, compass } = useCompass();
  // The guided talk needs no connection, so it is also offered when the compass cannot load.
  const isTalkOffered = compass ? compass.state === 'ready' : query.isPaused || query.isError;

  return (
    <Screen
      title={t('title')}
      actions={compass?.partner && <EndLinkButton partnerName={compass.partner.displayName} />}
      footer={isTalkOffered && <Button label={t('talk.title')} onPress={() => navigation.navigate('Talk')} />}
    >
      {compass ? <CompassContent compass={compass} /> : <QueryFallback query={query} />}
    </Screen>
  );
};
