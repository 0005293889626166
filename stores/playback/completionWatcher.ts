import {
  addPositionSample,
  type CompletionData,
  getSecondsPlayed,
  interruptListening,
  isListeningComplete,
  NEW_LISTENING
} from '@leeward/domain';

import { usePlaybackStore } from './playbackStore';

/** Calls `onComplete` once a listening, when 90% of the item was really played. Returns the function that unsubscribes. */
export const watchCompletions = (
  onComplete: (listeningId: string, completion: CompletionData) => void
): (() => void) => {
  let listening = NEW_LISTENING;
  let isReported = false;

  return usePlaybackStore.subscribe(({ item, firstAidNeed, status, positionSec, listeningId }, previous) => {
    if (listeningId !== previous.listeningId) {
      listening = NEW_LISTENING;
      isReported = false;
    }
    if (!item || !listeningId || isReported) return;
    listening =
      status === 'playing'
        ? addPositionSample(listening, { positionSec, timeMs: Date.now() })
        : interruptListening(listening);
    if (!isListeningComplete(listening, item.durationSec)) return;

    isReported = true;
    onComplete(listeningId, {
      contentItemId: item.id,
      completedAt: new Date().toISOString(),
      secondsPlayed: Math.round(getSecondsPlayed(listening)),
      rating: null,
      firstAidNeed
    });
  });
};
