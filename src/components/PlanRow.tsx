import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PlanSettings} from '../domain/plans/plan';
import {formatPlanOverview} from '../domain/plans/planText';
import {colors, radii, sharedStyles, sizes, spacing} from '../theme';
import AppText from './AppText';
import PressableView from './PressableView';
import RoundButton from './RoundButton';

interface PlanRowProps {
  plan: PlanSettings;
  isLocked: boolean;
  onEdit: () => void;
  onStart: () => void;
}

const PlanRow = ({
  plan,
  isLocked,
  onEdit,
  onStart,
}: PlanRowProps): ReactElement => {
  const overview = isLocked ? 'Interval · Premium' : formatPlanOverview(plan);
  return (
    <View style={styles.row}>
      <PressableView
        aria-label={`Edit ${plan.name}`}
        accessibilityHint={overview}
        onPress={onEdit}
        style={styles.text}>
        <AppText variant="strong">{plan.name}</AppText>
        <AppText variant="caption">{overview}</AppText>
      </PressableView>
      <RoundButton
        icon={isLocked ? 'lock' : 'play'}
        tone={isLocked ? 'disabled' : 'primary'}
        size={sizes.touchTarget}
        label={`Start ${plan.name}${isLocked ? ', needs Premium' : ''}`}
        onPress={onStart}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    ...sharedStyles.row,
    ...sharedStyles.shadow,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.row,
  },
  text: {flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.xl},
});

export default PlanRow;
