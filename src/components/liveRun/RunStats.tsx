import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  describeDistance,
  describeDuration,
  describePace,
} from '../../domain/cues/spokenText';
import {
  formatDistance,
  formatElapsedTime,
  formatPace,
} from '../../domain/format';
import type {RunView} from '../../domain/run/runView';
import type {Unit} from '../../domain/units';
import {sharedStyles} from '../../theme';
import Stat from '../Stat';

interface RunStatsProps {
  view: RunView;
  unit: Unit;
}

const RunStats = ({
  view: {movingSec, distanceM, avgPaceSec, targetPaceSec},
  unit,
}: RunStatsProps): ReactElement => (
  <>
    <View style={sharedStyles.columns}>
      <Stat
        appearance="largeTile"
        label="Time"
        value={formatElapsedTime(movingSec)}
        description={`Time, ${describeDuration(movingSec)}`}
      />
      <Stat
        appearance="largeTile"
        label={`Distance, ${unit}`}
        value={formatDistance(distanceM, unit)}
        description={`Distance, ${describeDistance(distanceM, unit)}`}
      />
    </View>
    <View style={sharedStyles.columns}>
      <Stat
        appearance="largeTile"
        label={`Average, /${unit}`}
        value={formatPace(avgPaceSec)}
        description={`Average pace, ${describePace(avgPaceSec, unit)}`}
      />
      <Stat
        appearance="largeTile"
        label={`Target, /${unit}`}
        value={formatPace(targetPaceSec)}
        description={`Target pace, ${describePace(targetPaceSec, unit)}`}
      />
    </View>
  </>
);

export default RunStats;
