import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { LabeledValueBar } from '@/components/writing/ValueBar';
import type { ColorName } from '@/constants/tokens';

import { describeCountChange } from './patternTexts';

type Props = {
  label: string;
  color: ColorName;
  count: number;
  highestCount: number;
  /** Null if the periods are not comparable. */
  previousCount: number | null;
  detail?: string;
  onPress: () => void;
};

export const CountBar = ({ label, color, count, highestCount, previousCount, detail, onPress }: Props) => {
  const { t } = useTranslation('journal');
  const change = previousCount === null ? undefined : describeCountChange(t, count - previousCount);
  return (
    <Pressable
      role="button"
      aria-label={[label, t('entryCount', { count }), change, detail].filter(Boolean).join(', ')}
      disabled={count === 0}
      onPress={() => onPress()}
      className="min-h-touch justify-center gap-1 px-4 py-2 active:bg-raised"
    >
      <LabeledValueBar label={label} value={count} maximumValue={highestCount} color={color} />
      {(detail ?? change) !== undefined && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption">{detail}</Text>
          <Text variant="caption">{change}</Text>
        </View>
      )}
    </Pressable>
  );
};
