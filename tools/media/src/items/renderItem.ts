import { copyFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { RenderedItem, RenderedTranslation } from '../../../../domain/src/content/types';
import type { Locale } from '../../../../domain/src/text/locale';
import { encodeLoop } from '../audio/encodeLoop';
import { encodeSpeech } from '../audio/encodeSpeech';
import { renderCover } from '../covers';
import { narrateScript } from '../narration/narrateScript';
import { createTimeline, type Schedule } from '../narration/schedule';
import { MEDIA_DIRECTORY, RENDERED_DIRECTORY } from '../paths';
import { synthesizeSoundscape } from '../soundscapes';
import { runWithTemporaryDirectory } from '../system';
import { renderVideo } from '../video';

import type { SourceItem } from './itemSchema';

type Media = { mediaKey: string; audioLocale: Locale | null; schedule: Schedule };

/** Encodes into a temporary directory first, so a failed render leaves the previous file intact. */
const writeMediaFile = (mediaKey: string, encodeFile: (outputPath: string) => void | Promise<void>) =>
  runWithTemporaryDirectory(async (directory) => {
    const outputPath = path.join(directory, mediaKey);
    await encodeFile(outputPath);
    copyFileSync(outputPath, path.join(MEDIA_DIRECTORY, mediaKey));
  });

const renderSound = async (id: string, soundscape: string): Promise<Media> => {
  const mediaKey = `${id}.m4a`;
  const loop = synthesizeSoundscape(soundscape);
  await writeMediaFile(mediaKey, (outputPath) => encodeLoop(loop, outputPath));
  const durationSec = Math.round(loop.left.length / loop.sampleRate);
  return { mediaKey, audioLocale: null, schedule: { durationSec, utterances: [], breathCues: [], steps: [] } };
};

const renderNarration = async ({ id, type, script }: SourceItem, audioLocale: Locale): Promise<Media> => {
  const mediaKey = `${id}.${audioLocale}.${type === 'video' ? 'mp4' : 'm4a'}`;
  const { schedule, track } = await narrateScript(script, audioLocale);
  await writeMediaFile(mediaKey, async (outputPath) => {
    const audioPath = type === 'video' ? `${outputPath}.m4a` : outputPath;
    await encodeSpeech(track, audioPath);
    if (type === 'video') await renderVideo({ ...schedule, audioPath, outputPath });
  });
  return { mediaKey, audioLocale, schedule };
};

const createTranslation = (item: SourceItem, media: Media, locale: Locale): RenderedTranslation => ({
  title: item.title[locale],
  description: item.description[locale],
  durationSec: media.schedule.durationSec,
  audioLocale: media.audioLocale,
  mediaKey: media.mediaKey,
  timeline: createTimeline(media.schedule, locale)
});

/** Writes the item's media files and cover, then the JSON file that refers to them. */
export const renderItem = async (item: SourceItem) => {
  const { id, type, soundscape } = item;
  const englishMedia = soundscape ? await renderSound(id, soundscape) : await renderNarration(item, 'en');
  const spanishMedia = item.isBundled && !soundscape ? await renderNarration(item, 'es') : englishMedia;

  const coverKey = `${id}.webp`;
  writeFileSync(path.join(MEDIA_DIRECTORY, coverKey), await renderCover({ id, type }));

  const renderedItem: RenderedItem = {
    id,
    type,
    firstAidNeeds: item.firstAidNeeds,
    patternTags: item.patternTags,
    triggerTags: item.triggerTags,
    isPremium: item.isPremium,
    isSleepItem: item.isSleepItem,
    isLessonVideo: item.isLessonVideo,
    coverKey,
    translations: { en: createTranslation(item, englishMedia, 'en'), es: createTranslation(item, spanishMedia, 'es') }
  };
  writeFileSync(path.join(RENDERED_DIRECTORY, `${id}.json`), `${JSON.stringify(renderedItem)}\n`);
  return renderedItem;
};
