import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import type { HapticsService } from '../services/haptics';

export const haptics: HapticsService = {
  success: () => void notificationAsync(NotificationFeedbackType.Success),
};
