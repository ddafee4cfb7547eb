import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({
    action: 'canceled',
    id: null,
  })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const start = new Date('2027-03-31T13:00Z');
const end = new Date('2027-03-31T13:30Z');
const details = { title: 'Corte', location: 'Rua Dez, 100' };

function addOn(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return calendar.add({ ...details, start, end });
}

test('the system’s form opens filled in, with no permission asked', async () => {
  await addOn('17.0');
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    ...details,
    startDate: start,
    endDate: end,
  });
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('only iOS 16 is asked for permission, and a form that cannot open rejects', async () => {
  jest
    .mocked(createEventInCalendarAsync)
    .mockRejectedValueOnce(new Error('Missing permission'));
  await expect(addOn('16.7')).rejects.toThrow('Missing permission');
  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(
    Platform.OS === 'ios' ? 1 : 0,
  );
});
