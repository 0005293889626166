// PLACEHOLDER
export const MiniPlayer = () => null;
