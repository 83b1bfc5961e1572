import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  type ColorName,
} from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  neutral: { fill: 'surface', text: 'text', icon: 'textMuted' },
  onCard: { fill: 'background', text: 'text', icon: 'textMuted' },
  accent: { fill: 'accentSoft', text: 'accent', icon: 'accent' },
  selected: { fill: 'text', text: 'background', icon: 'background' },
} satisfies Record<string, Record<'fill' | 'text' | 'icon', ColorName>>;

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  /** Shown after the label in the accent colour. */
  detail?: string;
  /** Shown last, in the muted colour. */
  note?: string;
  icon?: IconDefinition;
  tone?: keyof typeof TONES;
}

export function Chip({
  label,
  detail,
  note,
  icon,
  tone = 'neutral',
  ...touchableProps
}: ChipProps) {
  const { colors } = useTheme();
  const toneColors = TONES[tone];
  return (
    <Touchable {...touchableProps} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: colors[toneColors.fill] }]}>
        {icon && <Icon icon={icon} size={12} color={toneColors.icon} />}
        <AppText
          variant="captionStrong"
          color={toneColors.text}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="captionStrong" color="accent">
            {detail}
          </AppText>
        )}
        {note !== undefined && (
          <AppText variant="caption" color="textMuted">
            {note}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

/** A scrolling row of chips that extends through its parent's 16 pt gutters. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 260,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
