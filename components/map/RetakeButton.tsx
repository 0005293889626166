import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/utils/dates';
import { getRetakeOpensAt, isRetakeLocked } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

export const RetakeButton = ({ mapCreatedAt }: { mapCreatedAt: string }) => {
  const { t } = useTranslation(['map', 'common']);
  const navigation = useNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const startRetake = () => {
    if (isRetakeLocked(mapCreatedAt, new Date())) setIsDialogOpen(true);
    else navigation.navigate('Questionnaire');
  };

  return (
    <>
      <Button variant="secondary" label={t('retake.action')} onPress={startRetake} />
      <Dialog isOpen={isDialogOpen} title={t('retake.lockedTitle')} onClose={() => setIsDialogOpen(false)}>
        <Text color="mist">{t('retake.lockedMessage', { date: formatDate(getRetakeOpensAt(mapCreatedAt)) })}</Text>
        <Button label={t('common:actions.close')} onPress={() => setIsDialogOpen(false)} />
      </Dialog>
    </>
  );
};
