import { COMMON_EMOTIONS, EMOTION_FAMILIES, EMOTIONS_BY_FAMILY, getEmotionFamily, getEmotionValence } from './emotions';
import { createJournalEntryData, journalEntryFormSchema } from './entry';

const ALL_NAMES = Object.values(EMOTIONS_BY_FAMILY).flat();

test('each emotion belongs to one family', () => {
  expect(new Set(ALL_NAMES).size).toBe(ALL_NAMES.length);
});

test('an entry can store every emotion', () => {
  const emotions = ALL_NAMES.map((name) => ({ name, intensity: 5 }));
  expect(journalEntryFormSchema.isValidSync(createJournalEntryData(new Date(), { emotions }))).toBe(true);
});

test('the common emotions cover every family', () => {
  expect(new Set(COMMON_EMOTIONS.map(getEmotionFamily))).toEqual(new Set(EMOTION_FAMILIES));
});

test.each(['awe', 'constructor'])('the unknown name "%s" has no valence', (name) => {
  expect(getEmotionValence(name)).toBeUndefined();
});
