import Picker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Keyboard, Pressable } from 'react-native';
import type { DateTimePickerProps } from '../services/date-time-picker';

const noonOf = (day: string): Date => parseISO(`${day}T12:00`);

export function SystemPicker({
  mode,
  label,
  value,
  min,
  max,
  onChange,
  children,
}: DateTimePickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!open);
        }}
      >
        {children}
      </Pressable>
      {open && (
        <Picker
          mode={mode}
          value={
            value
              ? mode === 'date'
                ? noonOf(value)
                : parseISO(`2000-01-01T${value}`)
              : new Date()
          }
          minimumDate={min ? noonOf(min) : undefined}
          maximumDate={max ? noonOf(max) : undefined}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(false);
            onChange(
              lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'),
            );
          }}
        />
      )}
    </>
  );
}
