import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Activity, Split} from '../domain/activity';
import {describeDistance, describePace} from '../domain/cues/spokenText';
import {formatDistance, formatPace, isReportablePace} from '../domain/format';
import {getPaceBand, type PaceBand} from '../domain/run/paceBand';
import {
  colors,
  MAX_COMPACT_FONT_SCALE,
  radii,
  sharedStyles,
  spacing,
  tones,
} from '../theme';
import AppText from './AppText';
import Card from './Card';

/** A shorter final split lasts too few whole seconds to have a meaningful pace. */
const MIN_SHOWN_SPLIT_M = 20;
const BAND_LABELS: Record<PaceBand, string> = {
  inRange: 'on pace',
  slow: 'slow',
  fast: 'fast',
};

interface SplitsCardProps {
  activity: Activity;
  splits: Split[];
}

/** A longer bar is a faster split. */
const SplitsCard = ({
  activity,
  splits,
}: SplitsCardProps): ReactElement | null => {
  const {type, unit, targetPaceSec, toleranceSec, bestPaceSec} = activity;
  const shownSplits = splits.filter(
    split => split.distanceM >= MIN_SHOWN_SPLIT_M,
  );
  const fastestPaceSec = Math.min(
    ...shownSplits.map(split => split.paceSec).filter(isReportablePace),
  );

  const renderSplit = ({index, distanceM, paceSec}: Split) => {
    // An interval split mixes several targets, so it has no band.
    const band =
      type === 'steady'
        ? getPaceBand(paceSec, targetPaceSec, toleranceSec)
        : null;
    const unitCountText = formatDistance(distanceM, unit);
    const isPartial = Number(unitCountText) < 1;
    const widthPct = isReportablePace(paceSec)
      ? (100 * fastestPaceSec) / paceSec
      : 0;
    const description = [
      isPartial
        ? `Last ${describeDistance(distanceM, unit)}`
        : `Split ${index}`,
      describePace(paceSec, unit),
      ...(band ? [BAND_LABELS[band]] : []),
    ];
    return (
      <View
        key={index}
        accessible
        role="group"
        aria-label={description.join(', ')}
        style={styles.split}>
        <AppText
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.index}>
          {isPartial ? unitCountText : index}
        </AppText>
        <View style={sharedStyles.fill}>
          <View
            style={[
              styles.bar,
              {
                width: `${widthPct}%`,
                backgroundColor: tones[band ?? 'primary'].fill,
              },
            ]}
          />
        </View>
        {band && (
          <AppText
            variant="footnote"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.column}>
            {BAND_LABELS[band]}
          </AppText>
        )}
        <AppText
          variant="strong"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.column}>
          {formatPace(paceSec)}
        </AppText>
      </View>
    );
  };

  return shownSplits.length === 0 ? null : (
    <Card title={`Splits per ${unit}`} note={`Best ${formatPace(bestPaceSec)}`}>
      {shownSplits.map(renderSplit)}
    </Card>
  );
};

const styles = StyleSheet.create({
  split: {...sharedStyles.row, gap: 0},
  index: {width: 46},
  column: {width: 60, textAlign: 'right'},
  bar: {
    height: spacing.md,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.primary,
  },
});

export default SplitsCard;
