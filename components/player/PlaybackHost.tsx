// PLACEHOLDER
export const PlaybackHost = () => null;
