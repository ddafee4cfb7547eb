import { formatDate } from '@aprumo/domain/format/days';
import Picker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { Button } from '../components/button';
import { Stack } from '../components/layout';
import { Sheet } from '../components/sheet';
import { Tap } from '../components/tap';
import { LANGUAGE } from '../locales/i18n';
import type { DateTimePickerProps } from '../services/date-time-picker';
import { usePalette } from '../theme/accent';

// Values go into the picker and come back out in the phone's own zone, so the
// zone cancels out.
const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function firstShown({ mode, value }: DateTimePickerProps): Date {
  if (!value) return new Date();
  return parseISO(mode === 'date' ? `${value}T12:00` : `2020-06-01T${value}`);
}

/** Android has a dialog of its own; on iOS the picker needs a sheet around it. */
export function SystemPicker(props: DateTimePickerProps): ReactElement {
  const {
    mode,
    label,
    value,
    min = '2000-01-01',
    max = '2099-12-31',
    onChange,
    children,
  } = props;
  const { t } = useTranslation();
  const { main } = usePalette();
  const [draft, setDraft] = useState<Date>();
  const start = parseISO(`${min}T00:00`);
  const end = parseISO(`${max}T23:59`);
  const options = { mode, minimumDate: start, maximumDate: end };

  function choose(date: Date): void {
    setDraft(undefined);
    onChange(lightFormat(date, FORMATS[mode]));
  }

  function open(): void {
    Keyboard.dismiss();
    const shown = clamp(firstShown(props), { start, end });
    if (Platform.OS === 'ios') return setDraft(shown);
    DateTimePickerAndroid.open({
      ...options,
      value: shown,
      is24Hour: true,
      onValueChange: (_event, date) => choose(date),
    });
  }

  return (
    <>
      <Tap
        aria-label={label}
        aria-valuetext={
          value && mode === 'date' ? formatDate(value) : (value ?? '')
        }
        onPress={open}
      >
        {children}
      </Tap>
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(undefined)}
          footer={
            <Button label={t('common.confirm')} onPress={() => choose(draft)} />
          }
        >
          <Stack align="center">
            <Picker
              {...options}
              value={draft}
              display={mode === 'date' ? 'inline' : 'spinner'}
              locale={LANGUAGE}
              accentColor={main}
              onValueChange={(_event, date) => setDraft(date)}
            />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
