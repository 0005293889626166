import { clsx } from 'clsx';
import { type ColorName, COLORS } from '@/constants/tokens';

import { Card } from './Card';
import { Gradient } from './Gradient';
import { Icon, type IconData } from './Icon';
import { TitleBlock } from './TitleBlock';
import { useIsLargeText } from './useIsLargeText';

type Props = { icon: IconData; color: ColorName; title: string; subtitle?: string; onPress: () => void };

/** One cell of a `flex-row flex-wrap gap-3` grid: two a row, or one when the text is large. */
export const Tile = ({ icon, color, title, subtitle, onPress }: Props) => {
  const isLargeText = useIsLargeText();
  const tintStops = [
    { offset: 0, color: COLORS[color], opacity: 0.16 },
    { offset: 0.8, color: COLORS[color], opacity: 0 }
  ];
  return (
    <Card
      onPress={onPress}
      className={clsx('min-h-[122px] grow justify-between gap-3', isLargeText ? 'w-full' : 'basis-[40%]')}
    >
      <Gradient stops={tintStops} slant={0.6} />
      <Icon icon={icon} color={color} size={32} />
      <TitleBlock title={title} subtitle={subtitle} />
    </Card>
  );
};
