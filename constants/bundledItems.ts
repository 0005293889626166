import beforeTheTalkCover from '@/content/media/before-the-talk.webp';
import coolingBreathCover from '@/content/media/cooling-breath.webp';
import fiveSensesCover from '@/content/media/five-senses.webp';
import heavyAndWarmCover from '@/content/media/heavy-and-warm.webp';
import longExhaleCover from '@/content/media/long-exhale.webp';
import nightShelfCover from '@/content/media/night-shelf.webp';
import oceanCover from '@/content/media/ocean.webp';
import oneNextThingCover from '@/content/media/one-next-thing.webp';
import rainCover from '@/content/media/rain.webp';
import unclenchCover from '@/content/media/unclench.webp';
import beforeTheTalk from '@/content/rendered/before-the-talk.json';
import coolingBreath from '@/content/rendered/cooling-breath.json';
import fiveSenses from '@/content/rendered/five-senses.json';
import heavyAndWarm from '@/content/rendered/heavy-and-warm.json';
import longExhale from '@/content/rendered/long-exhale.json';
import nightShelf from '@/content/rendered/night-shelf.json';
import ocean from '@/content/rendered/ocean.json';
import oneNextThing from '@/content/rendered/one-next-thing.json';
import rain from '@/content/rendered/rain.json';
import unclench from '@/content/rendered/unclench.json';
import type { RenderedItem } from '@leeward/domain';

/** The texts, timelines and covers of the first-aid kit that ships in the app. Too large for Home's first script. */
export const BUNDLED_ITEMS = [
  { rendered: beforeTheTalk, cover: beforeTheTalkCover },
  { rendered: coolingBreath, cover: coolingBreathCover },
  { rendered: fiveSenses, cover: fiveSensesCover },
  { rendered: heavyAndWarm, cover: heavyAndWarmCover },
  { rendered: longExhale, cover: longExhaleCover },
  { rendered: nightShelf, cover: nightShelfCover },
  { rendered: ocean, cover: oceanCover },
  { rendered: oneNextThing, cover: oneNextThingCover },
  { rendered: rain, cover: rainCover },
  { rendered: unclench, cover: unclenchCover }
] as { rendered: RenderedItem; cover: number }[];
