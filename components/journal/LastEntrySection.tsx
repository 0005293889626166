// PLACEHOLDER
export const LastEntrySection = () => null;
