import type { Theme as NavigationTheme } from '@react-navigation/native';
import { Platform } from 'react-native';
import { FONTS } from '../constants/theme.constants';
import type { Theme } from '../contexts/ThemeContext';

const REGULAR_FONT = {
  fontFamily: FONTS.regular,
  fontWeight: 'normal',
} as const;
const SEMI_BOLD_FONT = {
  fontFamily: FONTS.semiBold,
  // iOS selects the family's face by weight. Android selects the file by name, and has no bold variant of it.
  fontWeight: Platform.OS === 'ios' ? '600' : 'normal',
} as const;

export function createNavigationTheme({
  colors,
  colorScheme,
}: Theme): NavigationTheme {
  return {
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
    fonts: {
      regular: REGULAR_FONT,
      medium: SEMI_BOLD_FONT,
      bold: SEMI_BOLD_FONT,
      heavy: SEMI_BOLD_FONT,
    },
  };
}
