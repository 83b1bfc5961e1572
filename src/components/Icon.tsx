import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { View } from 'react-native';
import type { ColorName } from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control carries the label. */
export function Icon({ icon, size = 16, color = 'textMuted' }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />
    </View>
  );
}
