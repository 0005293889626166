import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { MessageCard } from '@/components/ui/MessageCard';
import { ScreenScrollView } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useRecord } from '@/hooks/useRecords';
import lockIcon from '@iconify-icons/mdi/lock-outline';
import { useNavigation } from '@react-navigation/native';

export const LockedLesson = ({ lessonId }: { lessonId: string }) => {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const { record } = useRecord('lessonProgress', lessonId);
  const answers = Object.entries(record?.data.answers ?? {}).filter(([, text]) => text.trim() !== '');

  return (
    <ScreenScrollView>
      <MessageCard
        icon={lockIcon}
        color="lamp"
        title={t('locked.title')}
        message={t('locked.message')}
        action={{ label: t('unlock'), onPress: () => navigation.navigate('Paywall') }}
      />
      {answers.length > 0 && (
        <Section title={t('locked.answers')}>
          {answers.map(([promptId, text]) => (
            <Card key={promptId}>
              <Text selectable>{text}</Text>
            </Card>
          ))}
        </Section>
      )}
    </ScreenScrollView>
  );
};
