import { trigger } from 'react-native-haptic-feedback';
import type { HapticsService } from '../haptics.service';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  impact: 'impactMedium',
  selection: 'selection',
} as const;

export const hapticsService: HapticsService = {
  playFeedback(feedback) {
    trigger(FEEDBACK_TYPES[feedback]);
  },
};
