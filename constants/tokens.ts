export const COLORS = {
  night: '#0B1622',
  surface: '#152534',
  raised: '#1F3548',
  line: '#24384A',
  outline: '#647C90',
  ink: '#E8F0F5',
  mist: '#A3B6C5',
  sea: '#4FD1BC',
  lamp: '#F4BE72',
  moon: '#FCE3B8',
  danger: '#FF8F7A',
  fight: '#FF8F7A',
  flight: '#F4BE72',
  freeze: '#86B8F5',
  fawn: '#C9A7F2',
  white: '#FFFFFF',
  black: '#000000'
} as const;

export type ColorName = keyof typeof COLORS;

export const SKY_COLORS = {
  sea: { zenith: '#0E1F31', horizon: '#2F7D76' },
  deep: { zenith: '#0D1C2B', horizon: '#1F5252' },
  dusk: { zenith: '#101F34', horizon: '#45669A' },
  ember: { zenith: '#1A1C2C', horizon: '#86504A' },
  violet: { zenith: '#151B33', horizon: '#63508F' }
} as const;

export const FONTS = {
  regular: 'Lato_400Regular',
  bold: 'Lato_700Bold',
  black: 'Lato_900Black',
  quote: 'Lora_400Regular_Italic'
} as const;

export const RADII = { card: 20, control: 14 } as const;

export const MIN_TOUCH_SIZE = 44;
export const DOUBLE_TAP_TIMEOUT_MS = 350;
export const MAX_CONTENT_WIDTH = 520;

/** Returns the color as #RRGGBBAA. `opacity` is from 0 to 1. */
export const applyOpacity = (colorName: ColorName, opacity: number): string =>
  COLORS[colorName] +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
