import { create } from 'zustand';
import type { TrackStatus } from '@/services/playback/types';
import type { ContentItem, FirstAidNeed, SleepTimerMinutes } from '@leeward/domain';

export type PlaybackErrorCode = 'offline' | 'premium_required' | 'unavailable';

type PlaybackState = {
  item: ContentItem | null;
  /** The need that `item` was opened from. */
  firstAidNeed: FirstAidNeed | null;
  status: TrackStatus;
  errorCode: PlaybackErrorCode | null;
  positionSec: number;
  isVoiceMuted: boolean;
  hasHaptics: boolean;
  /** The sound that plays under the voice. It is also `item` once it has outlasted a story. */
  soundscape: ContentItem | null;
  soundscapeVolume: number;
  soundscapeErrorCode: PlaybackErrorCode | null;
  sleepTimer: { minutes: SleepTimerMinutes; remainingSec: number } | null;
  /** New for each listening, and the id of its completion record. Null for a soundscape that outlasted a story. */
  listeningId: string | null;
};

/** Deliberately not persisted: the app always starts in silence. */
export const usePlaybackStore = create<PlaybackState>(() => ({
  item: null,
  firstAidNeed: null,
  status: 'paused',
  errorCode: null,
  positionSec: 0,
  isVoiceMuted: false,
  hasHaptics: true,
  soundscape: null,
  soundscapeVolume: 0.5,
  soundscapeErrorCode: null,
  sleepTimer: null,
  listeningId: null
}));

export const selectIsRunning = ({ status }: PlaybackState): boolean => status === 'playing' || status === 'loading';

type PlayRequestState = {
  request: { item: ContentItem; firstAidNeed: FirstAidNeed | null } | null;
  /** The item that opened the Paywall, and the route that the user returns to. */
  lockedRequest: { item: ContentItem; routeKey: string | undefined } | null;
};

/** Hands an item to the engine, which is in the deferred chunk and may load after the tap on Home. */
export const usePlayRequestStore = create<PlayRequestState>(() => ({ request: null, lockedRequest: null }));
