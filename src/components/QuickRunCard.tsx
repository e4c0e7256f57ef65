import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {describePace} from '../domain/cues/spokenText';
import {formatPace} from '../domain/format';
import type {PlanSettings} from '../domain/plans/plan';
import {colors, radii, sharedStyles, sizes, spacing} from '../theme';
import AppText from './AppText';
import IconCircle from './IconCircle';
import PressableView from './PressableView';

interface QuickRunCardProps {
  plan: PlanSettings;
  isVoiceOn: boolean;
  onPress: () => void;
}

const QuickRunCard = ({
  plan,
  isVoiceOn,
  onPress,
}: QuickRunCardProps): ReactElement => (
  <PressableView
    aria-label={`Start quick run, ${describePace(plan.targetPaceSec, plan.unit)}`}
    onPress={() => onPress()}
    style={styles.card}>
    <View style={sharedStyles.fill}>
      <AppText variant="heading" color={colors.textInverse}>
        {plan.name}
      </AppText>
      <View style={styles.pace}>
        <AppText variant="display" color={colors.textInverse}>
          {formatPace(plan.targetPaceSec)}
        </AppText>
        <AppText color={colors.textInverse}>{`/${plan.unit}`}</AppText>
      </View>
      <AppText
        variant="caption"
        color={
          colors.textInverse
        }>{`±${plan.toleranceSec} s · ${isVoiceOn ? 'voice on' : 'vibration only'}`}</AppText>
    </View>
    <IconCircle icon="play" size={sizes.runButton} />
  </PressableView>
);

const styles = StyleSheet.create({
  card: {
    ...sharedStyles.row,
    ...sharedStyles.shadow,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  pace: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
});

export default QuickRunCard;
