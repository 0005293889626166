export type TrackStatus = 'loading' | 'playing' | 'paused' | 'ended' | 'error';

export type TrackSource = {
  /** A URL, a file URI, or the module id of a bundled asset. */
  location: string | number;
  title: string;
  artworkUrl: string | null;
  isVideo: boolean;
};

export type TrackListener = {
  /** Also called for changes made outside the app: by the lock-screen controls or a phone call. */
  onStatusChange: (status: TrackStatus) => void;
  /** Driven by a native clock, so it is called while a locked phone has suspended JavaScript timers. */
  onProgress: (positionSec: number) => void;
};

/** One audible stream, with the same behaviour on iOS, Android and the web. */
export type Track = {
  start: (source: TrackSource, startSec: number) => Promise<void>;
  play: () => void;
  pause: () => void;
  seekTo: (positionSec: number) => void;
  setVolume: (volume: number) => void;
  setLockScreenControls: (isShown: boolean) => void;
  unload: () => void;
};
