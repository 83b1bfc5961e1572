import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../constants/theme.constants';

/** Returns the factor by which text is enlarged, for sizing columns that hold text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
