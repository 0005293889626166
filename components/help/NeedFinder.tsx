// PLACEHOLDER
export const NeedFinder = () => null;
