import type { DateTimePickerProps } from '@aprumo/client/services/date-time-picker';
import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';

const overlay: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's own input, lying unseen over the field's face. */
export function BrowserPicker({
  mode,
  label,
  value,
  min,
  max,
  onChange,
  children,
}: DateTimePickerProps): ReactElement {
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        min={min}
        max={max}
        style={overlay}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ currentTarget: input }) => {
          if (input.value && input.validity.valid) onChange(input.value);
        }}
      />
    </View>
  );
}
