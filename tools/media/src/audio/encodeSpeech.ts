import path from 'node:path';

import { runWithTemporaryDirectory } from '../system';

import { createAacArgs, measureLoudness, runFfmpeg } from './ffmpeg';
import { encodeFloats } from './samples';

export const SPEECH_LOUDNESS_LUFS = -20;

const SAMPLE_RATE = 24_000;
const BITRATE = '48k';

const TONE_FILTERS = [
  `aresample=${SAMPLE_RATE}`,
  'highpass=f=80',
  // Both voices are dark. This keeps consonants clear on a phone's speaker.
  'equalizer=f=2700:t=o:w=1.5:g=3',
  // Attenuates sibilants. A fixed shelf is enough because their level hardly varies.
  'highshelf=f=6500:g=-3'
].join(',');

/** The direct signal and a 0.35 s diffuse tail, about 25 dB below it. */
const ROOM_RESPONSE = `aevalsrc='if(eq(n,0),1,0.004*(2*random(0)-1)*exp(-20*t))':d=0.35:s=${SAMPLE_RATE}`;
const FILTER_GRAPH = `${ROOM_RESPONSE}[room];[0]${TONE_FILTERS}[voice];[voice][room]afir=gtype=none`;
const LIMITER = 'alimiter=limit=-4.5dB:level=false:latency=true';

export const encodeSpeech = (track: { samples: Float32Array; sampleRate: number }, outputPath: string) =>
  runWithTemporaryDirectory((directory) => {
    const filteredPath = path.join(directory, 'filtered.wav');
    const inputArgs = ['-f', 'f32le', '-ar', track.sampleRate, '-i', '-'];
    runFfmpeg([...inputArgs, '-lavfi', FILTER_GRAPH, '-c:a', 'pcm_f32le', filteredPath], encodeFloats(track.samples));

    const gainDb = SPEECH_LOUDNESS_LUFS - measureLoudness(filteredPath).loudnessLufs;
    runFfmpeg(['-i', filteredPath, '-af', `volume=${gainDb}dB,${LIMITER}`, ...createAacArgs(BITRATE), outputPath]);
  });
