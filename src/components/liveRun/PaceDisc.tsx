import {type ReactElement, useState} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import {describePace} from '../../domain/cues/spokenText';
import {formatPace} from '../../domain/format';
import {clampToRange} from '../../domain/limits';
import type {RunView} from '../../domain/run/runView';
import type {Unit} from '../../domain/units';
import {
  colors,
  fontSizes,
  radii,
  sharedStyles,
  sizes,
  spacing,
  tones,
} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import ProgressRing, {RING_WIDTH} from '../ProgressRing';
import {getPaceStatus} from './paceStatus';

const RING_SIZE = {min: 120, max: 300};
/** The smallest ring that holds the text at its full size. */
const FULL_TEXT_RING_SIZE = 260;

interface PaceDiscProps {
  view: RunView;
  unit: Unit;
}

/** Fills the available height. Its text scales with the disc, not with the system setting. */
const PaceDisc = ({view, unit}: PaceDiscProps): ReactElement => {
  const [ringSize, setRingSize] = useState(FULL_TEXT_RING_SIZE);
  const {tone, icon, label} = getPaceStatus(view);
  const {fill, content} = tones[tone];
  const discSize = ringSize - 2 * (RING_WIDTH + spacing.xs);
  const textScale = Math.min(1, ringSize / FULL_TEXT_RING_SIZE);

  const getTextProps = (fontSize: number) => ({
    color: content,
    allowFontScaling: false,
    style: {fontSize: fontSize * textScale},
  });

  const handleLayout = ({nativeEvent: {layout}}: LayoutChangeEvent) =>
    setRingSize(clampToRange(Math.min(layout.width, layout.height), RING_SIZE));

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <ProgressRing
        size={ringSize}
        fraction={(view.segment ?? view.goal)?.completedFraction ?? 0}>
        <View
          accessible
          role="group"
          aria-label={`${label}. Current pace, ${describePace(view.currentPaceSec, unit)}`}
          style={[
            styles.disc,
            {width: discSize, height: discSize, backgroundColor: fill},
          ]}>
          <View style={styles.status}>
            <Icon name={icon} color={content} size={fontSizes.lg * textScale} />
            <AppText variant="heading" {...getTextProps(fontSizes.xl)}>
              {label}
            </AppText>
          </View>
          <AppText variant="display" {...getTextProps(fontSizes.livePace)}>
            {formatPace(view.currentPaceSec)}
          </AppText>
          <AppText {...getTextProps(fontSizes.lg)}>{`/${unit}`}</AppText>
        </View>
      </ProgressRing>
    </View>
  );
};

const styles = StyleSheet.create({
  area: {...sharedStyles.centered, flex: 1},
  disc: {
    ...sharedStyles.centered,
    borderRadius: radii.round,
    borderWidth: sizes.outline,
    borderColor: colors.primary,
  },
  status: {...sharedStyles.row, gap: spacing.sm},
});

export default PaceDisc;
