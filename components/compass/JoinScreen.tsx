import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { SceneBanner } from '@/components/ui/SceneBanner';
import { Screen } from '@/components/ui/Screen';
import { storePendingInvite } from '@/hooks/usePendingInvite';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useIsSignedIn } from '@/hooks/useSession';
import { StackActions, useNavigation } from '@react-navigation/native';

import { JoinForm } from './JoinForm';
import { SharingTerms } from './SharingTerms';

const GuestInvitation = ({ code }: { code: string }) => {
  const { t } = useTranslation('compass');
  const navigation = useNavigation();
  useEffect(() => void storePendingInvite(code), [code]);
  return (
    <>
      <SceneBanner sky="deep" title={t('join.guestTitle')} message={t('join.guestMessage')} />
      <SharingTerms />
      <Button label={t('join.guestAction')} onPress={() => navigation.dispatch(StackActions.popTo('Welcome'))} />
    </>
  );
};

export const JoinScreen = () => {
  const { t } = useTranslation('compass');
  const code = useRouteParams<'Join'>()?.code ?? '';
  return (
    <Screen title={t('join.title')}>
      {useIsSignedIn() ? <JoinForm key={code} initialCode={code} /> : <GuestInvitation code={code} />}
    </Screen>
  );
};
