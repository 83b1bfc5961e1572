import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SPACING, type ColorName } from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';

interface CardProps extends ViewProps {
  color?: ColorName;
  /** Removes the vertical padding, for children that are rows with dividers between them. */
  hasRows?: boolean;
}

export function Card({
  color = 'surface',
  hasRows = false,
  style,
  ...viewProps
}: CardProps) {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        hasRows && styles.rows,
        { backgroundColor: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADII.card },
  rows: { paddingVertical: 0 },
});
