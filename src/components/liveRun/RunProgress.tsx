import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Workout} from '../../domain/plans/workout';
import type {RunView} from '../../domain/run/runView';
import {
  MAX_COMPACT_FONT_SCALE,
  sharedStyles,
  sizes,
  spacing,
} from '../../theme';
import AppText from '../AppText';
import RoundButton from '../RoundButton';
import {getDetailText, getProgressText} from './runText';

interface RunProgressProps {
  view: RunView;
  workout: Workout;
  isLocked: boolean;
  onSkip: () => void;
}

const RunProgress = ({
  view,
  workout,
  isLocked,
  onSkip,
}: RunProgressProps): ReactElement => {
  const progressText = getProgressText(view, workout);
  return (
    <View style={styles.row}>
      <View style={[sharedStyles.fill, view.segment && styles.textBesideSkip]}>
        {progressText !== null && (
          <AppText
            variant="stat"
            isCentered
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {progressText}
          </AppText>
        )}
        <AppText
          variant="caption"
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {getDetailText(view, workout)}
        </AppText>
      </View>
      {view.segment && (
        <RoundButton
          icon="forward-step"
          tone="plain"
          size={sizes.touchTarget}
          label="Skip segment"
          isDisabled={isLocked || view.status === 'paused'}
          onPress={onSkip}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {...sharedStyles.row, gap: 0, minHeight: spacing.xl},
  textBesideSkip: {marginLeft: sizes.touchTarget},
});

export default RunProgress;
