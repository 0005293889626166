import { PlayerViews } from './playerViews';
import { usePlayAfterPurchase } from './usePlayAfterPurchase';
import { usePlaybackLifecycle } from './usePlaybackLifecycle';

/** Mounted once, outside the navigator, so that playback continues across screens. */
export const PlaybackHost = () => {
  usePlaybackLifecycle();
  usePlayAfterPurchase();
  return <PlayerViews />;
};
