import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import {
  FONTS,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  TYPOGRAPHY,
} from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input with no background or label. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const { colors, colorScheme } = useTheme();
  return (
    <TextInput
      autoComplete="off"
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: it moves the text of a single-line input off centre on iOS.
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
