import type { ComponentType, ReactNode } from 'react';

/** Values are `YYYY-MM-DD` or `HH:mm`, with no time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: string | null;
  /** The first and last day on offer. */
  min?: string;
  max?: string;
  onChange: (value: string) => void;
  /** The field's face, which opens the picker when tapped. */
  children: ReactNode;
}

export type DateTimePicker = ComponentType<DateTimePickerProps>;
