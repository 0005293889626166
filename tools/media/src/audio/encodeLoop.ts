import { createAacArgs, runFfmpeg } from './ffmpeg';
import { AAC_FRAME_LENGTH, concatenateFloats, encodeFloats } from './samples';

type StereoLoop = { sampleRate: number; left: Float32Array; right: Float32Array };

const BITRATE = '96k';
const PADDING_LENGTH = 16 * AAC_FRAME_LENGTH;

const padCircularly = (channel: Float32Array) =>
  concatenateFloats([channel.subarray(-PADDING_LENGTH), channel, channel.subarray(0, PADDING_LENGTH)]);

/**
 * The encoder assumes silence beyond both ends of its input, which leaves a click at the seam. So it gets circular
 * padding, whose packets are then dropped, except for the one priming packet that precedes time 0.
 */
export const encodeLoop = ({ sampleRate, left, right }: StereoLoop, outputPath: string) => {
  const interleaved = new Float32Array(2 * (left.length + 2 * PADDING_LENGTH));
  padCircularly(left).forEach((sample, index) => (interleaved[2 * index] = sample));
  padCircularly(right).forEach((sample, index) => (interleaved[2 * index + 1] = sample));

  const inputArgs = ['-f', 'f32le', '-ar', sampleRate, '-ac', 2, '-i', '-'];
  const shiftArgs = ['-af', `asetpts=PTS-${PADDING_LENGTH}`];
  const dropArgs = ['-bsf:a', `noise=amount=0:drop='not(between(pts,${-AAC_FRAME_LENGTH},${left.length - 1}))'`];
  // The default timescale rounds the duration to a millisecond, which cuts the last samples.
  const outputArgs = [...createAacArgs(BITRATE), '-movie_timescale', sampleRate, outputPath];
  runFfmpeg([...inputArgs, ...shiftArgs, ...dropArgs, ...outputArgs], encodeFloats(interleaved));
};
