import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  MAX_FONT_SCALE,
  TYPOGRAPHY,
  type ColorName,
} from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        isCentered ? styles.centered : styles.leading,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // Explicit, so that a right-to-left name lines up with the text around it.
  leading: { textAlign: 'left' },
});
