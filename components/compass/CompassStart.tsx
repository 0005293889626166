import { useTranslation } from 'react-i18next';
import { createInvite } from '@/api/compass';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { SceneBanner } from '@/components/ui/SceneBanner';
import { useCompassMutation } from '@/hooks/useCompass';
import { useNavigation } from '@react-navigation/native';

import { SharingTerms } from './SharingTerms';

export const CompassStart = ({ state }: { state: 'none' | 'ended' }) => {
  const { t } = useTranslation('compass');
  const navigation = useNavigation();
  const invitation = useCompassMutation(createInvite);
  return (
    <>
      <SceneBanner
        sky={state === 'none' ? 'deep' : 'dusk'}
        title={t(`${state}.title`)}
        message={t(`${state}.message`)}
      />
      <SharingTerms />
      <ErrorNotice error={invitation.error} />
      <Button label={t('invite.create')} isLoading={invitation.isPending} onPress={invitation.mutate} />
      <Button variant="secondary" label={t('join.open')} onPress={() => navigation.navigate('Join')} />
    </>
  );
};
