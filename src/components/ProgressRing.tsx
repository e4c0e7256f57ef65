import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {colors, sharedStyles, spacing} from '../theme';

export const RING_WIDTH = 10;

interface ProgressRingProps {
  size: number;
  /** 0 to 1, clockwise from the top. */
  fraction: number;
  children: ReactNode;
}

const ProgressRing = ({
  size,
  fraction,
  children,
}: ProgressRingProps): ReactElement => {
  const center = size / 2;
  const radius = center - RING_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: RING_WIDTH,
  };
  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {...sharedStyles.centered, alignSelf: 'center', gap: spacing.sm},
});

export default ProgressRing;
