import { COLORS } from '../drawing/colors';

export type Palette = { horizon: string; accent: string };

export const PALETTES = {
  teal: { horizon: '#358C85', accent: '#8FE8D6' },
  blue: { horizon: '#5580B8', accent: '#B2D4FB' },
  violet: { horizon: '#7F66AB', accent: '#DAC2F8' },
  terracotta: { horizon: '#B06A5C', accent: '#FFB29E' },
  amber: { horizon: '#B5854F', accent: COLORS.lamp },
  green: { horizon: '#5C8F68', accent: '#C4E6A6' },
  indigo: { horizon: '#4F5CA6', accent: '#B9BFFA' },
  rose: { horizon: '#A35F84', accent: '#F8B8D0' }
} satisfies Record<string, Palette>;
