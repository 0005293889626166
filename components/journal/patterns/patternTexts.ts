import type { TFunction } from 'i18next';
import { formatDate } from '@/utils/dates';
import { type DayRange, getDayMoment } from '@leeward/domain';

export const roundIntensity = (intensity: number): number => Math.round(intensity * 10) / 10;

export const formatDay = (day: number): string => formatDate(getDayMoment(day), 'day');

export const formatDayRange = ({ firstDay, lastDay }: DayRange): string =>
  `${formatDay(firstDay)} – ${formatDay(lastDay)}`;

export const describeCountChange = (t: TFunction<'journal'>, change: number): string => {
  if (change === 0) return t('patterns.unchanged');
  return t(change > 0 ? 'patterns.countUp' : 'patterns.countDown', { change: Math.abs(change) });
};

export const describeIntensityChange = (t: TFunction<'journal'>, change: number): string => {
  const roundedChange = roundIntensity(Math.abs(change));
  if (roundedChange === 0) return t('patterns.unchanged');
  return t(change > 0 ? 'patterns.intensityUp' : 'patterns.intensityDown', { change: roundedChange });
};
