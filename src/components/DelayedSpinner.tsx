import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { LOADING_DELAY_MS, SPACING } from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';

/** Stays blank at first, so that a fast read shows no spinner. */
export function DelayedSpinner() {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), LOADING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.container}>
      {isVisible && (
        <ActivityIndicator aria-label="Loading" color={colors.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxl,
  },
});
