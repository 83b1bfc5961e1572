import type { ColorScheme } from '../constants/theme.constants';
import type { CalendarDate } from '../domain/types';

/** A slider over the whole numbers from MIN_SCORE to MAX_SCORE, with tap-to-set. */
export interface ScoreSliderProps {
  accessibilityLabel: string;
  value: number;
  fillColor: string;
  trackColor: string;
  /** Called with a whole number, and only when it differs from `value`. */
  onValueChange: (value: number) => void;
}

/**
 * The picker is open while it is mounted: inline on iOS, a dialog on Android.
 * It has no maximum date.
 */
export interface DatePickerProps {
  value: CalendarDate;
  /** On iOS, also called while the user scrolls through months and years. */
  onSelect: (date: CalendarDate) => void;
  /** The picker has closed itself, and the parent unmounts it. */
  onDismiss: () => void;
}

/** Blurs what is behind it, and fills its parent view. */
export interface BlurProps {
  colorScheme: ColorScheme;
}
