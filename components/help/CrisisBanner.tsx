// PLACEHOLDER
export const CrisisBanner = (_props: { text: string }) => null;
