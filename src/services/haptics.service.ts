export type HapticFeedback = 'success' | 'impact' | 'selection';

export interface HapticsService {
  playFeedback(feedback: HapticFeedback): void;
}
