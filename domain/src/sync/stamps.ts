// A stamp is the output of Date.toISOString(), so string order is chronological order.

export const toStamp = (time: number | string): string => new Date(time).toISOString();

/** Returns '' for no stamps, which sorts before every stamp. */
export const getLatestStamp = (stamps: (string | undefined)[]): string =>
  stamps.reduce<string>((latest, stamp = '') => (stamp > latest ? stamp : latest), '');

/** Returns `stamp`, or 1 ms after `previousStamp` if `stamp` is not later than that. */
export const advanceStamp = (stamp: string, previousStamp: string | undefined): string =>
  previousStamp && previousStamp >= stamp ? toStamp(Date.parse(previousStamp) + 1) : stamp;
