import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';
import { MAP_PALETTES } from '../../constants/map.constants';
import {
  FLOATING_SHADOW,
  FONTS,
  PALETTES,
} from '../../constants/theme.constants';

const STREETS_PATH =
  'M6 36 58 28M6 50 58 42M6 64 58 56M16 24 22 66M32 24 38 66M48 24 54 66';
const RIVER_PATH = 'M8 60C22 66 32 62 40 54S52 48 56 48';
const PIN_CENTERS = [
  { cx: 18, cy: 35 },
  { cx: 45, cy: 33 },
  { cx: 31, cy: 48 },
];

// Paper is white in both themes.
const colors = PALETTES.light;
const mapColors = MAP_PALETTES.light;

/** A decorative miniature of the document's first page. */
export function PageThumbnail({ year }: { year: number }) {
  return (
    <View aria-hidden style={styles.page}>
      <Svg width={64} height={86}>
        <Text
          x={6}
          y={19}
          fill={colors.text}
          fontFamily={FONTS.display}
          fontSize={14}
        >
          {year}
        </Text>
        <Rect
          x={6}
          y={24}
          width={52}
          height={42}
          rx={2}
          fill={mapColors.land}
        />
        <Path d={STREETS_PATH} stroke={mapColors.street} strokeWidth={1.2} />
        <Path
          d={RIVER_PATH}
          fill="none"
          stroke={mapColors.water}
          strokeWidth={4}
          strokeLinecap="round"
        />
        {PIN_CENTERS.map(center => (
          <Circle key={center.cx} {...center} r={3} fill={colors.accent} />
        ))}
        <Path d="M6 72H58M6 78H38" stroke={colors.border} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    borderRadius: 4,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
    transform: [{ rotate: '-4deg' }],
  },
});
