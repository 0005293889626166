/** The names are stored in entries: add new ones, but never rename or remove one. */
export const EMOTIONS_BY_FAMILY = {
  anger: ['anger', 'irritation', 'frustration', 'resentment', 'rage', 'jealousy', 'disgust'],
  fear: ['fear', 'anxiety', 'worry', 'panic', 'dread', 'insecurity', 'mistrust'],
  strain: ['stress', 'tension', 'overwhelm', 'exhaustion', 'restlessness', 'confusion', 'numbness'],
  sadness: ['sadness', 'hurt', 'loneliness', 'disappointment', 'grief', 'helplessness', 'longing'],
  shame: ['shame', 'guilt', 'embarrassment', 'regret', 'inadequacy', 'envy'],
  calm: ['calm', 'relief', 'contentment', 'safety', 'acceptance', 'confidence'],
  joy: ['joy', 'hope', 'gratitude', 'pride', 'love', 'closeness', 'curiosity', 'excitement']
} as const;

export type EmotionFamily = keyof typeof EMOTIONS_BY_FAMILY;
export type EmotionName = (typeof EMOTIONS_BY_FAMILY)[EmotionFamily][number];

export const EMOTION_FAMILIES = Object.keys(EMOTIONS_BY_FAMILY) as EmotionFamily[];

/** What the editor offers before the whole vocabulary is opened: at least one of each family. */
export const COMMON_EMOTIONS: readonly EmotionName[] = [
  'anger',
  'anxiety',
  'tension',
  'overwhelm',
  'sadness',
  'hurt',
  'guilt',
  'calm',
  'joy'
];

export const DEFAULT_EMOTION_INTENSITY = 5;

const FAMILY_BY_EMOTION = new Map<string, EmotionFamily>(
  EMOTION_FAMILIES.flatMap((family) => EMOTIONS_BY_FAMILY[family].map((name) => [name, family] as const))
);

/** False for a name that a newer version of the app wrote. */
export const isKnownEmotion = (name: string): name is EmotionName => FAMILY_BY_EMOTION.has(name);

export const getEmotionFamily = (name: string): EmotionFamily | undefined => FAMILY_BY_EMOTION.get(name);

export const EMOTION_VALENCES = ['difficult', 'pleasant'] as const;
export type EmotionValence = (typeof EMOTION_VALENCES)[number];

export const getEmotionValence = (name: string): EmotionValence | undefined => {
  const family = getEmotionFamily(name);
  if (!family) return undefined;
  return family === 'calm' || family === 'joy' ? 'pleasant' : 'difficult';
};
