import { spawnSync } from 'node:child_process';

import { runCommand } from '../system';

export const runFfmpeg = (args: (string | number)[], input?: Buffer) =>
  runCommand('ffmpeg', ['-v', 'error', '-y', ...args], input);

export const probeAudio = (filePath: string) => {
  const query = ['-select_streams', 'a:0', '-show_entries', 'stream=sample_rate,channels:format=duration'];
  const { streams, format } = JSON.parse(runCommand('ffprobe', [...query, '-of', 'json', filePath]).toString());
  return {
    durationSec: Number(format.duration),
    sampleRate: Number(streams[0].sample_rate),
    channelCount: Number(streams[0].channels)
  };
};

/** Integrated loudness and true peak, as EBU R 128 defines them. */
export const measureLoudness = (filePath: string) => {
  const args = ['-nostats', '-i', filePath, '-vn', '-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-'];
  const { stderr } = spawnSync('ffmpeg', args, { encoding: 'utf8' });
  const summary = /I: +(\S+) LUFS.*Peak: +(\S+) dBFS/s.exec(stderr);
  if (!summary) throw new Error(`ffmpeg printed no loudness summary for ${filePath}: ${stderr}`);
  return { loudnessLufs: Number(summary[1]), truePeakDbtp: Number(summary[2]) };
};

/** `-bitexact` omits version tags and `+faststart` lets playback begin before the download ends. */
export const createAacArgs = (bitrate: string) => [
  '-c:a',
  'aac',
  '-b:a',
  bitrate,
  '-bitexact',
  '-movflags',
  '+faststart'
];
