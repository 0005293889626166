export type DateTimeInputProps = {
  label: string;
  mode: 'datetime' | 'time';
  value: Date;
  maximumDate?: Date;
  /** The caller validates `date`: not every picker enforces `maximumDate`, and typed input can be incomplete. */
  onChange: (date: Date) => void;
};
