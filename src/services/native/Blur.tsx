import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';
import { PALETTES } from '../../constants/theme.constants';
import type { BlurProps } from '../controls.service';

const IOS_TINTS = {
  light: 'systemChromeMaterialLight',
  dark: 'systemChromeMaterialDark',
} as const;

/** Android can blur only a designated target view, so it gets a nearly opaque tint. */
export function Blur({ colorScheme }: BlurProps) {
  if (Platform.OS === 'android') {
    const backgroundColor = PALETTES[colorScheme].background;
    return (
      <View
        style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor }]}
      />
    );
  }
  return (
    <BlurView
      intensity={100}
      tint={IOS_TINTS[colorScheme]}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  tint: { opacity: 0.96 },
});
