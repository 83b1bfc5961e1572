import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { FONTS } from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';
import { CHART_FONT_SIZE, type ChartLabel } from '../domain/charts';

interface ChartCanvasProps {
  /** What a screen reader speaks in place of the shapes. */
  label: string;
  height: number;
  renderShapes: (width: number) => ReactNode;
}

/** An SVG as wide as its parent, drawn at one unit to the point so that text is not scaled. */
export function ChartCanvas({ label, height, renderShapes }: ChartCanvasProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {renderShapes(width)}
        </Svg>
      )}
    </View>
  );
}

interface ChartTextProps {
  label: ChartLabel;
  anchor: 'start' | 'middle';
}

export function ChartText({ label, anchor }: ChartTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      x={label.x}
      y={label.y}
      textAnchor={anchor}
      fill={colors.textMuted}
      fontFamily={FONTS.regular}
      fontSize={CHART_FONT_SIZE}
    >
      {label.text}
    </Text>
  );
}
