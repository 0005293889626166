import { View } from 'react-native';
import { type ColorName, COLORS } from '@/constants/tokens';

type Props = {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
};

export const ProgressBar = ({ label, progress, color = 'sea' }: Props) => {
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-raised"
    >
      <View className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor: COLORS[color] }} />
    </View>
  );
};
