import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RadioChips } from '@/components/ui/RadioGroup';
import { Text } from '@/components/ui/Text';
import { showSaveError } from '@/hooks/showSaveError';
import { useGoBack } from '@/hooks/useGoBack';
import { updateRecord, useRecord } from '@/hooks/useRecords';
import { usePlaybackStore } from '@/stores/playback/playbackStore';
import { COMPLETION_RATINGS, type CompletionRating } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

type RatingProps = { completionId: string; selectedRating: CompletionRating | null };

const RatingPrompt = ({ completionId, selectedRating }: RatingProps) => {
  const { t } = useTranslation(['player', 'firstAid']);
  const navigation = useNavigation();
  const saveRating = (rating: CompletionRating) =>
    updateRecord('completion', completionId, (completion) => completion && { ...completion, rating }).catch(
      showSaveError
    );

  return (
    <Card className="items-center gap-1">
      <Text variant="strong">{t('end.question')}</Text>
      <RadioChips
        label={t('end.question')}
        options={COMPLETION_RATINGS}
        value={selectedRating}
        getOptionLabel={(rating) => t(`ratings.${rating}`)}
        onChange={saveRating}
        className="justify-center"
      />
      <Text aria-live="polite" variant="small" className="text-center">
        {t(`end.replies.${selectedRating ?? 'unrated'}`)}
      </Text>
      {selectedRating === 'worse' && (
        <Button isCompact variant="text" label={t('firstAid:talk.title')} onPress={() => navigation.navigate('Help')} />
      )}
    </Card>
  );
};

/** Replaces the pacer or the picture when an item ends. It covers no control and needs no answer. */
export const PracticeEnd = () => {
  const { t } = useTranslation(['player', 'common']);
  const goBack = useGoBack();
  const listeningId = usePlaybackStore((state) => state.listeningId);
  const { record: completion } = useRecord('completion', listeningId ?? undefined);
  return (
    <View className="grow justify-center gap-4 pb-4">
      <Text variant="quote" className="text-center">
        {t('end.message')}
      </Text>
      {completion && <RatingPrompt completionId={completion.id} selectedRating={completion.data.rating} />}
      <Button
        isCompact
        variant="secondary"
        className="min-w-32 self-center"
        label={t('common:actions.done')}
        onPress={goBack}
      />
    </View>
  );
};
