import { StyleSheet } from 'react-native';
import { VideoView } from 'expo-video';
import { getPlayers } from '@/services/playback/players';

/** A native player needs no view to play audio. */
export const PlayerViews = () => null;

/** Shows the current video, filling its parent. */
export const VideoSurface = () => (
  <VideoView
    player={getPlayers().narration}
    nativeControls={false}
    contentFit="cover"
    // Android's default SurfaceView does not follow a screen transition.
    surfaceType="textureView"
    allowsVideoFrameAnalysis={false}
    style={StyleSheet.absoluteFill}
  />
);
