import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import { revokeInvite } from '@/api/compass';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useCompassMutation } from '@/hooks/useCompass';
import { showToast } from '@/stores/toastStore';
import { formatDate } from '@/utils/dates';
import copyIcon from '@iconify-icons/mdi/content-copy';
import shareIcon from '@iconify-icons/mdi/share-variant-outline';
import type { OpenInvite } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

export const InviteDetails = ({ invite: { code, expiresAt } }: { invite: OpenInvite }) => {
  const { t } = useTranslation('compass');
  const navigation = useNavigation();
  const revocation = useCompassMutation(revokeInvite);
  const message = t('invite.message', { code, link: createURL(`join/${code}`) });
  const hasShareSheet = Platform.OS !== 'web' || 'share' in navigator;

  // A browser rejects when the user closes the share sheet.
  const shareInvite = () => Share.share({ message }).catch(() => undefined);

  const copyInvite = async () => {
    if (await setStringAsync(message)) showToast({ message: t('invite.copied') });
  };

  return (
    <>
      <Card tint="sea" hasPadding={false} className="items-center gap-2 px-3 py-8">
        <Text variant="overline" color="sea">
          {t('invite.yourCode')}
        </Text>
        <Text selectable variant="display" className="max-w-full text-center tracking-[6px]">
          {code}
        </Text>
        <Text variant="small" className="text-center">
          {t('invite.expires', { date: formatDate(expiresAt) })}
        </Text>
      </Card>
      {hasShareSheet && <Button icon={shareIcon} label={t('invite.share')} onPress={shareInvite} />}
      <Button
        variant={hasShareSheet ? 'secondary' : 'primary'}
        icon={copyIcon}
        label={t('invite.copy')}
        onPress={copyInvite}
      />
      <Notice message={t('invite.waiting')} />
      <Button variant="secondary" label={t('join.open')} onPress={() => navigation.navigate('Join')} />
      <ErrorNotice error={revocation.error} />
      <Button
        variant="dangerText"
        label={t('invite.withdraw')}
        isLoading={revocation.isPending}
        onPress={revocation.mutate}
      />
    </>
  );
};
