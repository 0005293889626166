import { memo, useEffect } from 'react';
import { VideoView } from 'expo-video';
import { getPlayers } from '@/services/playback/players';

const VIEW_STYLE = { width: '100%', height: '100%' } as const;
const PLAY_REJECTION_NAMES = ['AbortError', 'NotAllowedError', 'NotSupportedError'];

let narrationElement: HTMLDivElement | null = null;

const storeNarrationElement = (element: HTMLDivElement | null) => {
  narrationElement = element;
};

// expo-video drops the promise of play(), which a pause or a failed load rejects. Both also arrive as player events.
const ignorePlayRejection = (event: PromiseRejectionEvent) => {
  if (event.reason instanceof DOMException && PLAY_REJECTION_NAMES.includes(event.reason.name)) event.preventDefault();
};

/**
 * In a browser a player only plays through a mounted view. The views never render again, because that would set
 * `src` once more and restart the media.
 */
export const PlayerViews = memo(function PlayerViews() {
  const { narration, loop } = getPlayers();
  useEffect(() => {
    window.addEventListener('unhandledrejection', ignorePlayRejection);
    return () => window.removeEventListener('unhandledrejection', ignorePlayRejection);
  }, []);

  return (
    <div hidden>
      <div ref={storeNarrationElement} style={VIEW_STYLE}>
        <VideoView player={narration} nativeControls={false} contentFit="cover" playsInline style={VIEW_STYLE} />
      </div>
      <VideoView player={loop[0]} nativeControls={false} playsInline />
      <VideoView player={loop[1]} nativeControls={false} playsInline />
    </div>
  );
});

// A second view of the same player would play the audio twice, so the existing element is moved instead.
const adoptNarrationElement = (surface: HTMLDivElement) => {
  const element = narrationElement;
  const hiddenParent = element?.parentElement;
  if (!element || !hiddenParent) return;
  surface.append(element);
  return () => hiddenParent.append(element);
};

export const VideoSurface = () => (
  <div aria-hidden ref={adoptNarrationElement} style={{ position: 'absolute', inset: 0 }} />
);
