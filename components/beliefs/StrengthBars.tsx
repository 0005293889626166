import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { ValueBar } from '@/components/writing/ValueBar';
import type { ColorName } from '@/constants/tokens';
import { MAX_BELIEF_STRENGTH } from '@leeward/domain';

const StrengthBar = ({ label, strength, color }: { label: string; strength: number; color: ColorName }) => (
  <View className="gap-1">
    <View className="flex-row items-center justify-between">
      <Text variant="small" color="mist">
        {label}
      </Text>
      <Text variant="strong">{strength}</Text>
    </View>
    <ValueBar fraction={strength / MAX_BELIEF_STRENGTH} color={color} />
  </View>
);

export const StrengthBars = ({ before, after }: { before: number; after: number }) => {
  const { t } = useTranslation('beliefs');

  const describeChange = () => {
    if (after < before) return t('strength.weaker', { count: before - after });
    return t(after === before ? 'strength.unchanged' : 'strength.stronger');
  };

  return (
    <View className="gap-2">
      <StrengthBar label={t('strength.before')} strength={before} color="lamp" />
      <StrengthBar label={t('strength.after')} strength={after} color="sea" />
      <Text className="mt-1">{describeChange()}</Text>
    </View>
  );
};
