import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useQuestions } from '@/hooks/useMaps';
import { useRecord } from '@/hooks/useRecords';
import { getOpenAttemptId } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

/** Invites a user without a map to start or resume the questionnaire. */
export const MapPrompt = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { record: attempt } = useRecord('questionnaireAttempt', getOpenAttemptId(0));
  // Stores the statements now, so that the questionnaire also opens offline.
  useQuestions();

  return (
    <Card className="gap-2">
      <Text variant="heading">{t('techniques.promptTitle')}</Text>
      <Text color="mist">{t('techniques.promptMessage')}</Text>
      <Button
        className="mt-1"
        label={t(attempt ? 'techniques.resume' : 'techniques.start')}
        onPress={() => navigation.navigate('Questionnaire')}
      />
    </Card>
  );
};
