import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from '../components/date-field';
import { TimeField } from '../components/typed-fields';
import { startI18n } from '../locales/i18n';
import * as areas from '../locales/pt-br';
import { ServicesContext } from '../services/services';
import { SystemPicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'Picker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
startI18n(areas);

const isIos = Platform.OS === 'ios';
const onChange = jest.fn();

beforeEach(() => jest.useFakeTimers());

/** Returns the props that the library's picker received. */
async function openPicker(field) {
  render(
    <ServicesContext value={{ DateTimePicker: SystemPicker }}>
      {field}
    </ServicesContext>,
  );
  await act(async () => fireEvent.press(screen.getByRole('button')));
  if (!isIos) return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  await screen.findByText('Confirmar');
  return screen.UNSAFE_getByType('Picker').props;
}

test.each([0, 23])(
  'a day picked at %i o’clock stays that day',
  async (hour) => {
    const picker = await openPicker(
      <DateField label="Data" value="2027-03-01" onChange={onChange} />,
    );
    expect(picker.value).toEqual(new Date(2027, 2, 1, 12));
    act(() => picker.onValueChange({}, new Date(2027, 2, 31, hour, 30)));
    if (isIos) fireEvent.press(screen.getByText('Confirmar'));
    expect(onChange.mock.calls).toEqual([['2027-03-31']]);
  },
);

test('an empty field opens inside its bounds, and closing it changes nothing', async () => {
  const picker = await openPicker(
    <DateField
      label="Data"
      value={null}
      min="2090-05-10"
      onChange={onChange}
    />,
  );
  expect(picker.value).toEqual(new Date(2090, 4, 10));
  if (isIos) fireEvent.press(screen.getByRole('button', { name: 'Fechar' }));
  expect(onChange).not.toHaveBeenCalled();
});

test('the clock opens at the time typed, and fills in the time picked', async () => {
  const picker = await openPicker(
    <TimeField label="Abre às" value="930" onChangeText={onChange} />,
  );
  expect([picker.value.getHours(), picker.value.getMinutes()]).toEqual([9, 30]);
  act(() => picker.onValueChange({}, new Date(2027, 2, 31, 18, 5)));
  if (isIos) fireEvent.press(screen.getByText('Confirmar'));
  expect(onChange.mock.calls).toEqual([['18:05']]);
});
