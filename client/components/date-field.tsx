import type { Day } from '@aprumo/domain/days';
import { formatDate } from '@aprumo/domain/format/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimePicker } from './date-time-picker';
import { palettes, sizes } from '../theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { Field, useErrorOfValue, type FieldProps } from './field';
import { Icon } from './icon';
import { inputBox } from './input';
import { Text } from './text';

interface DateFieldProps extends FieldProps {
  value: Day | null;
  min?: Day;
  max?: Day;
  onChange: (day: Day) => void;
}

export function DateField({
  value,
  min,
  max,
  onChange,
  ...field
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const error = useErrorOfValue(field.error, value);
  return (
    <Field {...field} error={error}>
      <DateTimePicker
        mode="date"
        label={field.label}
        value={value}
        min={min}
        max={max}
        onChange={onChange}
      >
        <View style={[inputBox, styles.face, Boolean(error) && styles.invalid]}>
          <Icon name="calendar" />
          <Text
            variant="lead"
            color={value ? 'heading' : 'secondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {value ? formatDate(value) : t('device.chooseDate')}
          </Text>
        </View>
      </DateTimePicker>
    </Field>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: sizes.control },
  invalid: { borderColor: palettes.danger.main },
});
