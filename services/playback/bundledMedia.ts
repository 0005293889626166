import { Platform } from 'react-native';
import beforeTheTalkEn from '@/content/media/before-the-talk.en.m4a';
import beforeTheTalkEs from '@/content/media/before-the-talk.es.m4a';
import coolingBreathEn from '@/content/media/cooling-breath.en.m4a';
import coolingBreathEs from '@/content/media/cooling-breath.es.m4a';
import fiveSensesEn from '@/content/media/five-senses.en.m4a';
import fiveSensesEs from '@/content/media/five-senses.es.m4a';
import heavyAndWarmEn from '@/content/media/heavy-and-warm.en.m4a';
import heavyAndWarmEs from '@/content/media/heavy-and-warm.es.m4a';
import longExhaleEn from '@/content/media/long-exhale.en.m4a';
import longExhaleEs from '@/content/media/long-exhale.es.m4a';
import nightShelfEn from '@/content/media/night-shelf.en.m4a';
import nightShelfEs from '@/content/media/night-shelf.es.m4a';
import ocean from '@/content/media/ocean.m4a';
import oneNextThingEn from '@/content/media/one-next-thing.en.m4a';
import oneNextThingEs from '@/content/media/one-next-thing.es.m4a';
import rain from '@/content/media/rain.m4a';
import unclenchEn from '@/content/media/unclench.en.m4a';
import unclenchEs from '@/content/media/unclench.es.m4a';

const BUNDLED_ASSETS = new Map<string | null, string | number>([
  ['before-the-talk.en.m4a', beforeTheTalkEn],
  ['before-the-talk.es.m4a', beforeTheTalkEs],
  ['cooling-breath.en.m4a', coolingBreathEn],
  ['cooling-breath.es.m4a', coolingBreathEs],
  ['five-senses.en.m4a', fiveSensesEn],
  ['five-senses.es.m4a', fiveSensesEs],
  ['heavy-and-warm.en.m4a', heavyAndWarmEn],
  ['heavy-and-warm.es.m4a', heavyAndWarmEs],
  ['long-exhale.en.m4a', longExhaleEn],
  ['long-exhale.es.m4a', longExhaleEs],
  ['night-shelf.en.m4a', nightShelfEn],
  ['night-shelf.es.m4a', nightShelfEs],
  ['ocean.m4a', ocean],
  ['one-next-thing.en.m4a', oneNextThingEn],
  ['one-next-thing.es.m4a', oneNextThingEs],
  ['rain.m4a', rain],
  ['unclench.en.m4a', unclenchEn],
  ['unclench.es.m4a', unclenchEs]
]);

export const findBundledAsset = (mediaKey: string | null) => BUNDLED_ASSETS.get(mediaKey);

/** A browser requests a bundled asset only when it is played, so there it needs a connection like any other item. */
export const isPreinstalled = (mediaKey: string | null): boolean =>
  Platform.OS !== 'web' && BUNDLED_ASSETS.has(mediaKey);
