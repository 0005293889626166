import { Text as NativeText, type TextProps } from 'react-native';
import { clsx } from 'clsx';
import { type ColorName, COLORS } from '@/constants/tokens';

const VARIANT_CLASSES = {
  display: 'font-black text-[2.5rem] leading-[3rem] web:text-[length:min(2.5rem,56px)] web:leading-[1.2]',
  title: 'font-black text-[1.75rem] leading-[2.125rem] web:text-[length:min(1.75rem,39px)] web:leading-[1.215]',
  heading: 'font-bold text-[1.25rem] leading-[1.625rem]',
  header: 'font-bold text-[1rem] leading-[1.375rem] web:text-[length:min(1rem,22px)] web:leading-[1.375]',
  strong: 'font-bold text-[1rem] leading-[1.375rem]',
  body: 'font-regular text-[1rem] leading-[1.5rem]',
  small: 'font-regular text-[0.875rem] leading-[1.25rem]',
  smallStrong: 'font-bold text-[0.875rem] leading-[1.25rem]',
  caption: 'font-regular text-[0.75rem] leading-[1.125rem]',
  overline: 'font-bold text-[0.75rem] uppercase leading-[1rem] tracking-[1px]',
  quote: 'font-quote text-[1.25rem] leading-[1.75rem]',
  quoteLarge: 'font-quote text-[1.5rem] leading-[2.125rem]'
};

const SECONDARY_VARIANTS = ['small', 'caption', 'overline'];

// Titles and headers scale less, as in the system's own styles, so that a word still fits on a line.
// Browsers ignore maxFontSizeMultiplier, so the `web:` classes above set the same limit.
const LIMITED_VARIANTS = ['display', 'title', 'header'];
const LIMITED_MAX_SCALE = 1.4;

type Props = TextProps & { variant?: keyof typeof VARIANT_CLASSES; color?: ColorName };

export const Text = ({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant) ? 'mist' : 'ink',
  className,
  style,
  ...props
}: Props) => (
  <NativeText
    className={clsx(VARIANT_CLASSES[variant], className)}
    style={[{ color: COLORS[color] }, style]}
    maxFontSizeMultiplier={LIMITED_VARIANTS.includes(variant) ? LIMITED_MAX_SCALE : undefined}
    {...props}
  />
);
