import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { showSaveError } from '@/hooks/showSaveError';
import { getRecoveryActions, type RefusedChange } from '@/hooks/useSyncRecovery';
import { syncNow } from '@/hooks/useSyncStatus';
import type { RootStackParamList } from '@/types/navigation';
import type { RecordKind } from '@leeward/domain';
import { type NavigationProp, useNavigation } from '@react-navigation/native';

import { DiscardButton } from './DiscardButton';
import { RecordPreview } from './RecordPreview';

type Navigation = NavigationProp<RootStackParamList>;

const EDITOR_OPENERS: Partial<Record<RecordKind, (navigation: Navigation, id: string) => void>> = {
  beliefWorksheet: (navigation, worksheetId) => navigation.navigate('BeliefWorksheet', { worksheetId }),
  genogramPerson: (navigation) => navigation.navigate('Genogram'),
  genogramRelation: (navigation) => navigation.navigate('Genogram'),
  journalEntry: (navigation, entryId) => navigation.navigate('JournalEditor', { entryId }),
  lessonProgress: (navigation, lessonId) => navigation.navigate('Lesson', { lessonId }),
  questionnaireAttempt: (navigation) => navigation.navigate('Questionnaire'),
  safetyPlan: (navigation) => navigation.navigate('SafetyPlan')
};

const retryChanges = () => getRecoveryActions().retryRefusedChanges().then(syncNow, showSaveError);

export const RefusedChangeCard = ({ kind, id, data, code }: RefusedChange) => {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useNavigation<Navigation>();
  const openEditor = EDITOR_OPENERS[kind];

  return (
    <Card className="gap-2.5">
      <Text variant="strong">{data ? t(`kinds.${kind}`) : t('refused.deletion', { kind: t(`kinds.${kind}`) })}</Text>
      <Text variant="small" color="lamp">
        {t([`errors.${code}`, 'errors.invalid_value'])}
      </Text>
      <RecordPreview kind={kind} id={id} data={data} />
      <View className="flex-row flex-wrap gap-2">
        {data && openEditor && (
          <Button
            variant="secondary"
            isCompact
            label={t('common:actions.edit')}
            onPress={() => openEditor(navigation, id)}
          />
        )}
        <Button variant="secondary" isCompact label={t('common:actions.retry')} onPress={retryChanges} />
        <DiscardButton subject="refused" onDiscard={() => getRecoveryActions().discardRefusedChange({ kind, id })} />
      </View>
    </Card>
  );
};
