export const COLORS = {
  night: '#0B1622',
  ink: '#E8F0F5',
  sea: '#4FD1BC',
  lamp: '#F4BE72',
  moon: '#FCE4BB',
  coral: '#FF8F7A',
  sky: '#86B8F5',
  lilac: '#C9A7F2'
};

const formatChannel = (value: number) =>
  Math.round(Math.min(255, Math.max(0, value)))
    .toString(16)
    .padStart(2, '0');

const parseChannel = (color: string, offset: number) => parseInt(color.slice(offset, offset + 2), 16);

/** Interpolates two #RRGGBB colours; `amount` 0 returns `from`. */
export const mixColors = (from: string, to: string, amount: number) => {
  const channels = [1, 3, 5].map(
    (offset) => parseChannel(from, offset) * (1 - amount) + parseChannel(to, offset) * amount
  );
  return `#${channels.map(formatChannel).join('')}`;
};

export const addAlpha = (color: string, alpha: number) => `${color}${formatChannel(alpha * 255)}`;
