import type { TFunction } from 'i18next';
import type { ColorName } from '@/constants/tokens';
import { type EmotionFamily, getEmotionFamily, isKnownEmotion, type JournalEmotion } from '@leeward/domain';

export const FAMILY_COLORS: Record<EmotionFamily, ColorName> = {
  anger: 'fight',
  fear: 'flight',
  strain: 'mist',
  sadness: 'freeze',
  shame: 'fawn',
  calm: 'sea',
  joy: 'moon'
};

export const getEmotionColor = (name: string): ColorName => {
  const family = getEmotionFamily(name);
  return family ? FAMILY_COLORS[family] : 'mist';
};

export const getEmotionLabel = (t: TFunction<'journal'>, name: string): string =>
  isKnownEmotion(name) ? t(`emotions.${name}`) : name.replaceAll('_', ' ');

export const formatEmotion = (t: TFunction<'journal'>, { name, intensity }: JournalEmotion): string =>
  `${getEmotionLabel(t, name)} ${intensity}`;
