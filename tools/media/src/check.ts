import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { sumValues } from '../../../domain/src/collections';
import type { RenderedItem, RenderedTranslation } from '../../../domain/src/content/types';

import { measureLoop, measureNarration } from './checks/measureAudio';
import { type Measurement, reportMeasurements } from './checks/measurement';
import { recognizeSpeech } from './checks/recognizeSpeech';
import { countWordErrors, splitWords } from './checks/wordErrors';
import { forEachSelectedItem } from './items/forEachSelectedItem';
import { CACHE_DIRECTORY, MEDIA_DIRECTORY, RENDERED_DIRECTORY } from './paths';

type Recognition = { mediaKey: string; expected: string; recognized: string; errorCount: number };

const ERROR_REPORT_PATH = path.join(CACHE_DIRECTORY, 'word-errors.json');

const recognizeCaptions = async ({ mediaKey, timeline }: RenderedTranslation): Promise<Recognition[]> => {
  const recognizedTexts = await recognizeSpeech(path.join(MEDIA_DIRECTORY, mediaKey), timeline.captions);
  return timeline.captions.map(({ text: expected }, index) => {
    const recognized = recognizedTexts[index] ?? '';
    return {
      mediaKey,
      expected,
      recognized,
      errorCount: countWordErrors(splitWords(expected), splitWords(recognized))
    };
  });
};

const measureWordErrorRate = (recognitions: Recognition[]): Measurement[] => {
  if (recognitions.length === 0) return [];
  const errorCount = sumValues(recognitions.map((recognition) => recognition.errorCount));
  const wordCount = sumValues(recognitions.map(({ expected }) => splitWords(expected).length));
  return [{ name: 'word errors', value: (100 * errorCount) / wordCount, unit: `% of ${wordCount}`, maximum: 5 }];
};

const measureTotalSize = (): Measurement => {
  const sizes = readdirSync(MEDIA_DIRECTORY).map((fileName) => statSync(path.join(MEDIA_DIRECTORY, fileName)).size);
  return { name: 'size', value: sumValues(sizes) / 1e6, unit: 'MB', maximum: 100 };
};

const checkCatalogue = async () => {
  const allRecognitions: Recognition[] = [];
  await forEachSelectedItem(async ({ id }) => {
    const item: RenderedItem = JSON.parse(readFileSync(path.join(RENDERED_DIRECTORY, `${id}.json`), 'utf8'));
    const { en, es } = item.translations;
    for (const translation of en.mediaKey === es.mediaKey ? [en] : [en, es]) {
      const { mediaKey, durationSec, audioLocale } = translation;
      const measureFile = audioLocale ? measureNarration : measureLoop;
      const measurements = measureFile(path.join(MEDIA_DIRECTORY, mediaKey), durationSec);
      const recognitions = audioLocale === 'en' ? await recognizeCaptions(translation) : [];
      reportMeasurements(mediaKey, [...measurements, ...measureWordErrorRate(recognitions)]);
      allRecognitions.push(...recognitions);
    }
  });
  reportMeasurements('Total', [measureTotalSize(), ...measureWordErrorRate(allRecognitions)]);

  const mismatches = allRecognitions.filter(({ errorCount }) => errorCount > 0);
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(ERROR_REPORT_PATH, JSON.stringify(mismatches, null, 2));
  console.log(`Word errors are measured for English only, and listed in ${ERROR_REPORT_PATH}`);
};

void checkCatalogue();
