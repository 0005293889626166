import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createCanvas } from '@napi-rs/canvas';

import { runWithTemporaryDirectory } from '../system';

import { createStageRenderer, type Storyboard } from './frames';
import { drawBackground, FRAME_HEIGHT, FRAME_WIDTH, STAGE_HEIGHT, STAGE_TOP } from './stage';

const FRAME_RATE = 20;
const KEYFRAME_INTERVAL_SEC = 10;

/** `audioPath` is an AAC file, which is copied without re-encoding. */
type VideoOptions = Storyboard & { audioPath: string; outputPath: string };

const renderBackground = () => {
  const canvas = createCanvas(FRAME_WIDTH, FRAME_HEIGHT);
  drawBackground(canvas.getContext('2d'));
  return canvas.encode('png');
};

/** ffmpeg lays the piped stage over the static background, which halves the pixels to draw and convert. */
const buildFfmpegArguments = (backgroundPath: string, { audioPath, outputPath }: VideoOptions) => {
  const conversion = 'scale=out_color_matrix=bt709:flags=area,format=yuv420p';
  const filterGraph = [
    `[0]${conversion},loop=loop=-1:size=1[background]`,
    `[1]${conversion}[stage]`,
    `[background][stage]overlay=y=${STAGE_TOP}:shortest=1[video]`
  ].join(';');
  return [
    ['-v', 'error', '-y'],
    ['-framerate', `${FRAME_RATE}`, '-i', backgroundPath],
    ['-f', 'rawvideo', '-pixel_format', 'rgba', '-video_size', `${FRAME_WIDTH}x${STAGE_HEIGHT}`],
    ['-framerate', `${FRAME_RATE}`, '-i', 'pipe:0'],
    ['-i', audioPath],
    ['-filter_complex_threads', '1', '-filter_complex', filterGraph, '-map', '[video]', '-map', '2:a'],
    ['-c:v', 'libx264', '-preset', 'veryfast', '-tune', 'animation', '-crf', '26', '-threads', '2'],
    ['-g', `${FRAME_RATE * KEYFRAME_INTERVAL_SEC}`],
    ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    ['-c:a', 'copy', '-movflags', '+faststart', outputPath]
  ].flat();
};

function* generateFrames(renderStage: (timeSec: number) => Uint8Array, durationSec: number) {
  const frameCount = Math.round(durationSec * FRAME_RATE);
  for (let index = 0; index < frameCount; index++) yield renderStage(index / FRAME_RATE);
}

/** Writes a 720×1280 H.264 file to `outputPath`. */
export const renderVideo = async (options: VideoOptions) => {
  const renderStage = createStageRenderer(options);
  await runWithTemporaryDirectory(async (temporaryDirectory) => {
    const backgroundPath = path.join(temporaryDirectory, 'background.png');
    await writeFile(backgroundPath, await renderBackground());
    const ffmpeg = spawn('ffmpeg', buildFfmpegArguments(backgroundPath, options), {
      stdio: ['pipe', 'ignore', 'inherit']
    });
    const [[exitCode]] = await Promise.all([
      once(ffmpeg, 'close'),
      pipeline(generateFrames(renderStage, options.durationSec), ffmpeg.stdin)
    ]);
    if (exitCode !== 0) throw new Error(`ffmpeg exited with code ${exitCode} while writing ${options.outputPath}.`);
  });
};
