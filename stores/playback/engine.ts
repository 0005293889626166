import { createLoopTrack, createNarrationTrack } from '@/services/playback/players';
import { createId } from '@/utils/createId';
import { type ContentItem, type FirstAidNeed, getSleepFadeGain } from '@leeward/domain';

import { type Channel, type ChannelListener, createChannel } from './channel';
import { selectIsRunning, usePlaybackStore } from './playbackStore';
import { advanceSleepTimer, resumeSleepTimer } from './sleepTimer';

const { getState, setState } = usePlaybackStore;

/** The loop channel plays a sound item, or the soundscape under a narration. */
let channels: { narration: Channel; loop: Channel } | undefined;

const getChannels = () =>
  (channels ??= {
    narration: createChannel(createNarrationTrack, itemListener),
    loop: createChannel(createLoopTrack, loopListener)
  });

const isSoundItem = () => getState().item?.type === 'sound';
const getItemChannel = () => (isSoundItem() ? getChannels().loop : getChannels().narration);
const getSoundscapeChannel = () => (getState().soundscape && !isSoundItem() ? getChannels().loop : null);

const applyVolumes = () => {
  const { isVoiceMuted, soundscape, soundscapeVolume, sleepTimer } = getState();
  const fadeGain = getSleepFadeGain(sleepTimer?.remainingSec ?? Infinity);
  getChannels().narration.setVolume(isVoiceMuted ? 0 : fadeGain);
  getChannels().loop.setVolume(soundscape ? fadeGain * soundscapeVolume : fadeGain);
};

const releaseChannel = (channel: Channel) => {
  channel.setLockScreenControls(false);
  channel.unload();
};

const releaseChannels = () => Object.values(channels ?? {}).forEach(releaseChannel);

const finishItem = () => {
  const { item, soundscape } = getState();
  if (soundscape && (item?.isSleepItem || item?.type === 'story')) {
    // The controls move first, because Android stops its foreground service as soon as no player has them.
    getChannels().loop.setLockScreenControls(true);
    releaseChannel(getChannels().narration);
    setState({ item: soundscape, firstAidNeed: null, positionSec: 0, listeningId: null });
    return;
  }
  releaseChannels();
  setState({ status: 'ended', positionSec: item?.durationSec ?? 0, sleepTimer: null });
};

const itemListener: ChannelListener = {
  onStatusChange: (status) => {
    if (status === 'ended') return finishItem();
    if (!selectIsRunning(getState())) resumeSleepTimer();
    setState({ status, errorCode: null });
    if (status === 'playing') getSoundscapeChannel()?.play();
    if (status === 'paused') getSoundscapeChannel()?.pause();
  },
  onProgress: (positionSec) => {
    setState({ positionSec });
    if (advanceSleepTimer() > 0) return applyVolumes();
    releaseChannels();
    setState({ status: 'paused', sleepTimer: null });
  },
  onError: (errorCode) => {
    releaseChannels();
    setState({ status: 'error', errorCode });
  }
};

const loopListener: ChannelListener = {
  onStatusChange: (status) => {
    if (isSoundItem()) itemListener.onStatusChange(status);
  },
  onProgress: (positionSec) => {
    if (isSoundItem()) itemListener.onProgress(positionSec);
    // The sleep timer must also end a soundscape whose narration is stalled.
    else if (getState().status === 'loading') itemListener.onProgress(getState().positionSec);
  },
  onError: (errorCode) => {
    if (isSoundItem()) itemListener.onError(errorCode);
    else setState({ soundscape: null, soundscapeErrorCode: errorCode });
  }
};

export const seekTo = (positionSec: number): void => {
  const { item, status } = getState();
  if (!item) return;
  // The last second is left to play, because iOS sends no end event for a seek to the end.
  const clampedSec = Math.max(0, Math.min(positionSec, item.durationSec - 1));
  if (status === 'ended') setState({ status: 'paused', listeningId: createId() });
  getItemChannel().seekTo(clampedSec);
  setState({ positionSec: clampedSec });
};

export const seekBy = (offsetSec: number): void => seekTo(getState().positionSec + offsetSec);

export const resumePlayback = (): void => {
  if (selectIsRunning(getState())) return;
  if (getState().status === 'ended') seekTo(0);
  applyVolumes();
  getItemChannel().setLockScreenControls(true);
  getItemChannel().play();
};

export const pausePlayback = (): void => {
  if (selectIsRunning(getState())) getItemChannel().pause();
};

/** Makes `item` the current item, paused at its start. If it already is the current item, it carries on. */
export const selectItem = (item: ContentItem, firstAidNeed: FirstAidNeed | null = null): void => {
  const previous = getState();
  if (previous.item?.id === item.id && previous.item.mediaKey === item.mediaKey) {
    return setState({ item, firstAidNeed });
  }
  releaseChannels();
  setState({
    ...usePlaybackStore.getInitialState(),
    item,
    firstAidNeed,
    listeningId: createId(),
    hasHaptics: previous.hasHaptics,
    soundscapeVolume: previous.soundscapeVolume,
    // Someone who changes the sound in bed still expects it to stop.
    sleepTimer: selectIsRunning(previous) ? previous.sleepTimer : null
  });
  getItemChannel().selectItem(item);
};

export const stopPlayback = (): void => {
  releaseChannels();
  setState(usePlaybackStore.getInitialState());
};

export const setSoundscape = (soundscape: ContentItem | null): void => {
  if (isSoundItem()) return;
  const { loop } = getChannels();
  setState({ soundscape, soundscapeErrorCode: null });
  if (!soundscape) return loop.unload();
  loop.selectItem(soundscape);
  applyVolumes();
  if (selectIsRunning(getState())) loop.play();
};

export const setSoundscapeVolume = (soundscapeVolume: number): void => {
  setState({ soundscapeVolume });
  applyVolumes();
};

export const setVoiceMuted = (isVoiceMuted: boolean): void => {
  setState({ isVoiceMuted });
  applyVolumes();
};
