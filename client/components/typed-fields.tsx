import { minutesOf, timeOf } from '@aprumo/domain/days';
import { formatAmount } from '@aprumo/domain/format/numbers';
import { parseMoney } from '@aprumo/domain/typed/numbers';
import { parseDuration, parseTime } from '@aprumo/domain/typed/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { DateTimePicker } from './date-time-picker';
import { Icon } from './icon';
import { TextField, type TextFieldProps } from './text-field';

// These fields hold the raw text, and replace it with its parsed form on blur.
type Props = Omit<TextFieldProps, 'onBlur'>;

export function MoneyField(props: Props): ReactElement {
  const { t } = useTranslation();
  const normalizeText = (): void => {
    const cents = parseMoney(props.value);
    if (cents.ok) props.onChangeText(formatAmount(cents.value));
  };
  return (
    <TextField
      prefix={t('common.currency')}
      placeholder={formatAmount(0)}
      inputMode="decimal"
      selectTextOnFocus
      {...props}
      onBlur={normalizeText}
    />
  );
}

/** Typed, or picked on the system's clock. */
export function TimeField(props: Props): ReactElement {
  const { t } = useTranslation();
  const time = parseTime(props.value);
  const normalizeText = (): void => {
    if (time.ok) props.onChangeText(time.value);
  };
  return (
    <TextField
      placeholder="--:--"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      inputMode="numeric"
      right={
        <DateTimePicker
          mode="time"
          label={t('device.chooseTime')}
          value={time.ok ? timeOf(minutesOf(time.value)) : null}
          onChange={props.onChangeText}
        >
          <View style={styles.clock}>
            <Icon name="clock" />
          </View>
        </DateTimePicker>
      }
      selectTextOnFocus
      {...props}
      onBlur={normalizeText}
    />
  );
}

export function DurationField(props: Props): ReactElement {
  const { t } = useTranslation();
  const normalizeText = (): void => {
    const minutes = parseDuration(props.value);
    if (minutes.ok) props.onChangeText(String(minutes.value));
  };
  return (
    <TextField
      suffix={t('common.minutes')}
      inputMode="numeric"
      selectTextOnFocus
      {...props}
      onBlur={normalizeText}
    />
  );
}

/** The server reads the number, in whatever spelling. */
export function PhoneField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      icon="phone"
      placeholder={t('common.phoneExample')}
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clock: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
