import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SegmentResult} from '../domain/activity';
import {
  formatElapsedTime,
  formatPace,
  formatSegmentDistance,
} from '../domain/format';
import {SEGMENT_KIND_LABELS} from '../domain/plans/planText';
import type {Unit} from '../domain/units';
import {colors, spacing} from '../theme';
import AppText from './AppText';
import Card from './Card';

interface SegmentResultsCardProps {
  results: SegmentResult[];
  unit: Unit;
}

const SegmentResultsCard = ({
  results,
  unit,
}: SegmentResultsCardProps): ReactElement => {
  const workResults = results.filter(result => result.kind === 'work');

  const renderResult = (result: SegmentResult) => {
    const {order, kind, sec, distanceM, avgPaceSec, targetPaceSec, inRangePct} =
      result;
    const label = SEGMENT_KIND_LABELS[kind];
    const variant = kind === 'work' ? 'strong' : 'body';
    return (
      <View key={order} accessible style={styles.result}>
        <View style={styles.line}>
          <AppText variant={variant}>
            {kind === 'work'
              ? `${label} ${workResults.indexOf(result) + 1}`
              : label}
          </AppText>
          <AppText variant={variant}>{formatPace(avgPaceSec)}</AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption">{`${formatElapsedTime(sec)} · ${formatSegmentDistance(distanceM, unit)}`}</AppText>
          {targetPaceSec !== null && (
            <AppText variant="caption">{`Target ${formatPace(targetPaceSec)} · ${Math.round(inRangePct)}% on pace`}</AppText>
          )}
        </View>
      </View>
    );
  };

  return (
    <Card title="Segments" note={`Pace per ${unit}`}>
      {results.map(renderResult)}
    </Card>
  );
};

const styles = StyleSheet.create({
  result: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.disabled,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

export default SegmentResultsCard;
