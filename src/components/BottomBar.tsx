import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';
import { Divider } from './Divider';
import { layoutStyles } from './layoutStyles';

export function BottomBar({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        backgroundColor: colors.background,
        paddingBottom: insets.bottom,
      }}
    >
      <Divider />
      <View style={[layoutStyles.column, layoutStyles.gutters, styles.content]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
