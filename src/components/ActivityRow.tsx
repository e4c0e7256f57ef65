import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Activity} from '../domain/activity';
import {PLAN_TYPE_LABELS} from '../domain/plans/planText';
import {formatStartTime} from '../domain/startTime';
import type {Unit} from '../domain/units';
import {colors, radii, sharedStyles, spacing} from '../theme';
import AppText from './AppText';
import PressableView from './PressableView';
import TotalsRow from './TotalsRow';

interface ActivityRowProps {
  activity: Activity;
  unit: Unit;
  onPress: () => void;
}

const ActivityRow = ({
  activity,
  unit,
  onPress,
}: ActivityRowProps): ReactElement => (
  <PressableView onPress={onPress} style={styles.row}>
    <View>
      <View style={sharedStyles.row}>
        <AppText variant="strong" numberOfLines={1} style={sharedStyles.fill}>
          {activity.name}
        </AppText>
        <AppText variant="caption">{PLAN_TYPE_LABELS[activity.type]}</AppText>
      </View>
      <AppText variant="caption">{formatStartTime(activity)}</AppText>
    </View>
    <TotalsRow activity={activity} unit={unit} appearance="inline" />
  </PressableView>
);

const styles = StyleSheet.create({
  row: {
    ...sharedStyles.shadow,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.row,
  },
});

export default ActivityRow;
