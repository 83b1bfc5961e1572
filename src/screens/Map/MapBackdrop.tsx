import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { layoutStyles } from '../../components/layoutStyles';
import { NEW_VISIT_BUTTON_CLEARANCE } from '../../components/NewVisitButton';
import { MAP_PALETTES, STREET_PATTERN } from '../../constants/map.constants';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme.constants';
import { useTheme } from '../../contexts/ThemeContext';

/** A part of the street pattern that stays covered when the pattern is rotated. */
const VIEW_BOX = '110 110 780 780';
const SAMPLE_PINS = [
  { cx: 395, cy: 300, color: 'accent' },
  { cx: 590, cy: 265, color: 'text' },
  { cx: 480, cy: 205, color: 'accent' },
  { cx: 470, cy: 690, color: 'accent' },
  { cx: 380, cy: 765, color: 'text' },
  { cx: 610, cy: 675, color: 'accent' },
] as const;

interface MapBackdropProps extends PropsWithChildren {
  hasPins?: boolean;
}

/** Centres `children` over a drawing of a map, which shows none of the user's data. */
export function MapBackdrop({ hasPins = false, children }: MapBackdropProps) {
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const palette = MAP_PALETTES[colorScheme];
  const { size, rotationDegrees, parks, strokes } = STREET_PATTERN;

  return (
    <View style={layoutStyles.fill}>
      <View aria-hidden style={styles.drawing}>
        <Svg
          width="100%"
          height="100%"
          viewBox={VIEW_BOX}
          preserveAspectRatio="xMidYMid slice"
        >
          <Rect width={size} height={size} fill={palette.land} />
          <G transform={`rotate(${rotationDegrees} ${size / 2} ${size / 2})`}>
            <Path d={parks} fill={palette.park} />
            {strokes.map(({ color, width, path }) => (
              <Path
                key={path}
                d={path}
                fill="none"
                stroke={palette[color]}
                strokeWidth={width}
              />
            ))}
          </G>
          {hasPins &&
            SAMPLE_PINS.map(({ color, ...center }) => (
              <Circle
                key={center.cx}
                {...center}
                r={17}
                fill={colors[color]}
                stroke={palette.markerOutline}
                strokeWidth={2}
              />
            ))}
        </Svg>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ marginTop: insets.top + MIN_TOUCH_SIZE + SPACING.lg }}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: tabBarHeight + NEW_VISIT_BUTTON_CLEARANCE },
        ]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, opacity: 0.6 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
  },
});
