// PLACEHOLDER
export const TodayCard = () => null;
