import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconDefinition;
  size?: number;
}

export function IconTile({ icon, size = 32 }: IconTileProps) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors.accentSoft }]}>
      <Icon icon={icon} size={Math.round(size * 0.45)} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
