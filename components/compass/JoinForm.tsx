import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { acceptInvite } from '@/api/compass';
import { Button } from '@/components/ui/Button';
import { CodeInput } from '@/components/ui/CodeInput';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useCompassMutation } from '@/hooks/useCompass';
import { INVITE_CODE_LENGTH, normalizeInviteCode } from '@leeward/domain';
import { StackActions, useNavigation } from '@react-navigation/native';

import { SharingTerms } from './SharingTerms';

const normalizeFieldValue = (text: string) => normalizeInviteCode(text).slice(0, INVITE_CODE_LENGTH);

export const JoinForm = ({ initialCode }: { initialCode: string }) => {
  const { t } = useTranslation('compass');
  const navigation = useNavigation();
  const [code, setCode] = useState(normalizeFieldValue(initialCode));
  const acceptance = useCompassMutation(acceptInvite);

  const submitCode = () =>
    acceptance.mutate(code, { onSuccess: () => navigation.dispatch(StackActions.popTo('Compass')) });

  return (
    <>
      <Text color="mist">{t('join.message')}</Text>
      <CodeInput
        label={t('join.code')}
        length={INVITE_CODE_LENGTH}
        value={code}
        onChangeText={(text) => setCode(normalizeFieldValue(text))}
        keyboardType="ascii-capable"
      />
      <SharingTerms />
      <ErrorNotice error={acceptance.error} />
      <Button
        label={t('join.submit')}
        isDisabled={code.length < INVITE_CODE_LENGTH}
        isLoading={acceptance.isPending}
        onPress={submitCode}
      />
    </>
  );
};
