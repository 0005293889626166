import { SPEECH_LOUDNESS_LUFS } from '../audio/encodeSpeech';
import { measureLoudness, probeAudio, runFfmpeg } from '../audio/ffmpeg';
import { decodeFloats } from '../audio/samples';

import { measureLoopSeam } from './loopSeam';
import type { Measurement } from './measurement';

const SPEECH_LOUDNESS_LIMITS = { minimum: SPEECH_LOUDNESS_LUFS - 2, maximum: SPEECH_LOUDNESS_LUFS + 2 };

const measureSignal = (filePath: string, expectedDurationSec: number, loudnessLimits = {}): Measurement[] => {
  const { loudnessLufs, truePeakDbtp } = measureLoudness(filePath);
  const durationLimits = { minimum: expectedDurationSec - 0.5, maximum: expectedDurationSec + 0.5 };
  return [
    { name: 'duration', value: probeAudio(filePath).durationSec, unit: 's', ...durationLimits },
    { name: 'loudness', value: loudnessLufs, unit: 'LUFS', ...loudnessLimits },
    { name: 'peak', value: truePeakDbtp, unit: 'dBTP', maximum: -1 }
  ];
};

export const measureNarration = (filePath: string, expectedDurationSec: number) =>
  measureSignal(filePath, expectedDurationSec, SPEECH_LOUDNESS_LIMITS);

export const measureLoop = (filePath: string, expectedDurationSec: number): Measurement[] => {
  const { sampleRate, channelCount } = probeAudio(filePath);
  const seams = Array.from({ length: channelCount }, (_, index) => {
    const channel = runFfmpeg(['-i', filePath, '-af', `pan=mono|c0=c${index}`, '-f', 'f32le', '-']);
    return measureLoopSeam(decodeFloats(channel), sampleRate);
  });
  return [
    ...measureSignal(filePath, expectedDurationSec),
    { name: 'layout', value: channelCount, unit: 'channels', minimum: 2 },
    { name: 'seam click', value: Math.max(...seams.map(({ clickDb }) => clickDb)), unit: 'dB', maximum: 0 },
    { name: 'seam dip', value: Math.max(...seams.map(({ dipDb }) => dipDb)), unit: 'dB', maximum: 0 }
  ];
};
