import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {clampToRange} from '../../domain/limits';
import {colors, MAX_COMPACT_FONT_SCALE, spacing} from '../../theme';
import AppText from '../AppText';
import type {Axis} from './axis';

const HEIGHT = 150;
const LABEL_WIDTH = 56;
const LABEL_HEIGHT = 20;
const PLOT_TOP = LABEL_HEIGHT / 2;
const PLOT_BOTTOM = HEIGHT - LABEL_HEIGHT - spacing.sm;
const PLOT_LEFT = LABEL_WIDTH;
const INITIAL_WIDTH = 288;

/** Maps axis values to coordinates. A value beyond an axis maps to its edge. */
export interface Scales {
  getX: (value: number) => number;
  getY: (value: number) => number;
}

interface ChartProps {
  /** Replaces the drawing for a screen reader. */
  summary: string;
  xAxis: Axis;
  yAxis: Axis;
  renderMarks: (scales: Scales) => ReactNode;
}

function createScale(
  {start, end}: Axis,
  from: number,
  to: number,
): (value: number) => number {
  return value =>
    from +
    (to - from) *
      clampToRange((value - start) / (end - start), {min: 0, max: 1});
}

const Chart = ({
  summary,
  xAxis,
  yAxis,
  renderMarks,
}: ChartProps): ReactElement => {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const plotRight = width - spacing.md;
  const getX = createScale(xAxis, PLOT_LEFT, plotRight);
  const getY = createScale(yAxis, PLOT_BOTTOM, PLOT_TOP);

  const renderLabel = (label: string) => (
    <AppText
      variant="footnote"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {label}
    </AppText>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={event =>
        setWidth(event.nativeEvent.layout.width || INITIAL_WIDTH)
      }>
      <Svg width={width} height={HEIGHT}>
        {yAxis.ticks.map(({value}) => (
          <Line
            key={value}
            x1={PLOT_LEFT}
            x2={plotRight}
            y1={getY(value)}
            y2={getY(value)}
            stroke={colors.disabled}
          />
        ))}
        {renderMarks({getX, getY})}
      </Svg>
      {yAxis.ticks.map(({value, label}) => (
        <View
          key={value}
          style={[styles.yLabel, {top: getY(value) - LABEL_HEIGHT / 2}]}>
          {renderLabel(label)}
        </View>
      ))}
      {xAxis.ticks.map(({value, label}) => (
        <View
          key={value}
          style={[styles.xLabel, {left: getX(value) - LABEL_WIDTH / 2}]}>
          {renderLabel(label)}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  yLabel: {
    position: 'absolute',
    left: -spacing.sm,
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  xLabel: {
    position: 'absolute',
    bottom: 0,
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    alignItems: 'center',
  },
});

export default Chart;
