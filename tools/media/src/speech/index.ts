import type { Locale } from '../../../../domain/src/text/locale';
import { decodeFloats, encodeFloats } from '../audio/samples';
import { hasCacheEntry, readCacheEntry, writeCacheEntry } from '../cache';

import { englishVoice } from './englishVoice';
import { createLabels } from './labels';
import { applyProsody, PROSODY } from './prosody';
import { generateSegments } from './segments';
import { spanishVoice } from './spanishVoice';
import type { Voice } from './types';
import { synthesizeWaveform } from './vocoder';

const VOICES: Record<Locale, Voice> = { en: englishVoice, es: spanishVoice };

const synthesizeSentence = async (sentence: string, labels: string, voice: Voice) => {
  const segments = await generateSegments(labels, voice);
  const frames = applyProsody(voice.adjustSegments?.(segments, sentence) ?? segments);
  return synthesizeWaveform(frames, PROSODY.frameDurationSec, voice);
};

/** The only entry point to the speech engine. Returns one mono clip per sentence, without surrounding silence. */
export const synthesizeSentences = async (sentences: string[], locale: Locale) => {
  const voice = VOICES[locale];
  const clips: Float32Array[] = [];
  for (const { sentence, labels } of await createLabels(sentences, voice)) {
    const cacheKey = JSON.stringify([sentence, labels, voice, PROSODY]);
    if (!hasCacheEntry(cacheKey)) {
      writeCacheEntry(cacheKey, encodeFloats(await synthesizeSentence(sentence, labels, voice)));
    }
    clips.push(decodeFloats(readCacheEntry(cacheKey)));
  }
  return { sampleRate: voice.sampleRate, clips };
};
