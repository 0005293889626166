import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { LabeledValueBar } from '@/components/writing/ValueBar';
import { MAX_BELIEF_STRENGTH } from '@leeward/domain';

export const StrengthBars = ({ before, after }: { before: number; after: number }) => {
  const { t } = useTranslation('beliefs');

  const describeChange = () => {
    if (after < before) return t('strength.weaker', { count: before - after });
    return t(after === before ? 'strength.unchanged' : 'strength.stronger');
  };

  return (
    <View className="gap-2">
      <LabeledValueBar label={t('strength.before')} value={before} maximumValue={MAX_BELIEF_STRENGTH} color="lamp" />
      <LabeledValueBar label={t('strength.after')} value={after} maximumValue={MAX_BELIEF_STRENGTH} color="sea" />
      <Text className="mt-1">{describeChange()}</Text>
    </View>
  );
};
