import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Activity} from '../domain/activity';
import {
  describeDistance,
  describeDuration,
  describePace,
} from '../domain/cues/spokenText';
import {formatDistance, formatElapsedTime, formatPace} from '../domain/format';
import {convertPaceSec, type Unit} from '../domain/units';
import {sharedStyles} from '../theme';
import Stat, {type StatProps} from './Stat';

interface TotalsRowProps extends Pick<StatProps, 'appearance'> {
  activity: Activity;
  unit: Unit;
}

const TotalsRow = ({
  activity,
  unit,
  appearance,
}: TotalsRowProps): ReactElement => {
  const {distanceM, movingSec} = activity;
  const paceSec = convertPaceSec(activity.avgPaceSec, activity.unit, unit);
  return (
    <View style={sharedStyles.columns}>
      <Stat
        appearance={appearance}
        label={unit}
        value={formatDistance(distanceM, unit)}
        description={`Distance, ${describeDistance(distanceM, unit)}`}
      />
      <Stat
        appearance={appearance}
        label="time"
        value={formatElapsedTime(movingSec)}
        description={`Time, ${describeDuration(movingSec)}`}
      />
      <Stat
        appearance={appearance}
        label={`/${unit}`}
        value={formatPace(paceSec)}
        description={`Average pace, ${describePace(paceSec, unit)}`}
      />
    </View>
  );
};

export default TotalsRow;
