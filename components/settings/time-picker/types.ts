export const TIME_FORMAT = 'HH:mm';

/** Times are local, in TIME_FORMAT. The picker is open while it is mounted. */
export type TimePickerProps = { time: string; onConfirm: (time: string) => void; onClose: () => void };
