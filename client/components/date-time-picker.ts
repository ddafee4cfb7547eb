import { createElement, type ReactElement } from 'react';
import type { DateTimePickerProps } from '../services/date-time-picker';
import { useService } from '../services/services';

/** The entry point's picker. */
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return createElement(useService('DateTimePicker'), props);
}
