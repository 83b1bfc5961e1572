import { StyleSheet, View } from 'react-native';
import { PALETTES } from '../../src/constants/theme.constants';
import type { BlurProps } from '../../src/services/controls.service';

const TINT_ALPHA_HEX = 'E0';

export function Blur({ colorScheme }: BlurProps) {
  const style = {
    backgroundColor: PALETTES[colorScheme].background + TINT_ALPHA_HEX,
    backdropFilter: 'blur(20px) saturate(1.8)',
  };
  return <View style={[StyleSheet.absoluteFill, style]} />;
}
