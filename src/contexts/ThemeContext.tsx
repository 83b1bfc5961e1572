import { createContext, useContext, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import {
  PALETTES,
  type ColorScheme,
  type Palette,
} from '../constants/theme.constants';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
}

const LIGHT_THEME: Theme = { colorScheme: 'light', colors: PALETTES.light };
const DARK_THEME: Theme = { colorScheme: 'dark', colors: PALETTES.dark };

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
