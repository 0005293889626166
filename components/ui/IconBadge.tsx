import { View } from 'react-native';
import { applyOpacity, type ColorName } from '@/constants/tokens';

import { Icon, type IconData } from './Icon';

type Props = { icon: IconData; color?: ColorName; size?: number };

export const IconBadge = ({ icon, color = 'sea', size = 40 }: Props) => (
  <View
    className="items-center justify-center rounded-full"
    style={{ width: size, height: size, backgroundColor: applyOpacity(color, 0.14) }}
  >
    <Icon icon={icon} color={color} size={size * 0.55} />
  </View>
);
