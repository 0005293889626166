import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { type ColorName, COLORS } from '@/constants/tokens';

/** The default export of a module in `@iconify-icons/mdi`. One import an icon keeps unused icons out of the bundle. */
export type IconData = { body: string };

type Props = { icon: IconData; size?: number; color?: ColorName };

export const Icon = ({ icon, size = 24, color = 'ink' }: Props) => (
  <View aria-hidden className="pointer-events-none">
    <SvgXml xml={`<svg viewBox="0 0 24 24">${icon.body}</svg>`} width={size} height={size} color={COLORS[color]} />
  </View>
);
