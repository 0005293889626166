import { PlayerViews } from './playerViews';
import { usePlaybackLifecycle } from './usePlaybackLifecycle';

/** Mounted once, outside the navigator, so that playback continues across screens. */
export const PlaybackHost = () => {
  usePlaybackLifecycle();
  return <PlayerViews />;
};
