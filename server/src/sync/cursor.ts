import type { SequenceRange } from './store';

/** The device has every record up to `sequence`, except for those in `gap`, which are pulled newest first. */
export type Cursor = { epoch: string; sequence: number; gap: SequenceRange | null };

const CURSOR_PATTERN = /^([\w-]+):(\d{1,15})(?::(\d{1,15}):(\d{1,15}))?$/;

export const formatCursor = ({ epoch, sequence, gap }: Cursor): string =>
  gap ? `${epoch}:${sequence}:${gap.after}:${gap.upTo}` : `${epoch}:${sequence}`;

/** A cursor that is null, malformed or of another epoch starts from the beginning. */
export const parseCursor = (text: string | null, epoch: string): Cursor => {
  const [, cursorEpoch, sequence, after, upTo] = text?.match(CURSOR_PATTERN) ?? [];
  if (cursorEpoch !== epoch) return { epoch, sequence: 0, gap: null };
  return { epoch, sequence: Number(sequence), gap: upTo ? { after: Number(after), upTo: Number(upTo) } : null };
};
