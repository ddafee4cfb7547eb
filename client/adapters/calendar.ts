import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarService } from '../services/calendar';

export const calendar: CalendarService = {
  async add({ start, end, ...details }) {
    // Only before iOS 17 does the system's form need a permission. If that is
    // refused, opening the form rejects.
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) {
      await requestCalendarPermissionsAsync();
    }
    await createEventInCalendarAsync({
      ...details,
      startDate: start,
      endDate: end,
    });
  },
};
