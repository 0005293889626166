import { EventEmitter } from 'node:events';
import { View } from 'react-native';

const STEP_SEC = 0.2;
const MEDIA_DURATION_SEC = 100;

/** Replaces the native player of expo-video. It sends events in the order of the iOS and Android implementations. */
class FakeVideoPlayer extends EventEmitter {
  source = null;
  playing = false;
  loop = false;
  volume = 1;
  currentTime = 0;
  duration = 0;
  timeUpdateEventInterval = 0;
  showNowPlayingNotification = false;

  async replaceAsync(source) {
    this.source = source;
    this.currentTime = 0;
    this.duration = source ? MEDIA_DURATION_SEC : 0;
    if (source) this.emit('statusChange', { status: 'loading' });
    else this.emit('playToEnd');
  }

  play() {
    if (!this.source) return;
    if (fakeVideo.unplayableUris.has(this.source.uri)) return this.fail();
    this.emit('statusChange', { status: 'readyToPlay' });
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  stall() {
    this.emit('statusChange', { status: 'loading' });
    this.setPlaying(false);
  }

  fail() {
    this.emit('statusChange', { status: 'error' });
    this.setPlaying(false);
  }

  setPlaying(isPlaying) {
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }

  advanceOneStep() {
    this.currentTime += STEP_SEC;
    if (this.currentTime >= this.duration) {
      if (this.loop) this.currentTime = 0;
      else this.setPlaying(false);
      this.emit('playToEnd');
    }
    if (this.timeUpdateEventInterval > 0) this.emit('timeUpdate', { currentTime: this.currentTime });
  }
}

export const fakeVideo = {
  players: [] as FakeVideoPlayer[],
  unplayableUris: new Set<string>(),

  getPlayingPlayers: () => fakeVideo.players.filter((player) => player.playing),

  /** Advances the media and the clock but runs no JavaScript timer, like a locked Android phone. Needs fake timers. */
  advancePlayback: async (seconds: number) => {
    for (let step = 1; step <= Math.round(seconds / STEP_SEC); step++) {
      jest.setSystemTime(Date.now() + STEP_SEC * 1000);
      fakeVideo.getPlayingPlayers().forEach((player) => player.advanceOneStep());
      await Promise.resolve();
    }
  }
};

export const createVideoPlayer = () => {
  const player = new FakeVideoPlayer();
  fakeVideo.players.push(player);
  return player;
};

export const VideoView = () => <View testID="video-view" />;
