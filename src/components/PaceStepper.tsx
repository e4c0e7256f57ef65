import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {PACE_STEP_SEC, roundToPaceStep} from '../domain/defaultPace';
import {formatElapsedTime} from '../domain/format';
import {
  createDurationText,
  type DurationText,
  paceSchema,
  parseDurationSec,
} from '../domain/inputs';
import type {Unit} from '../domain/units';
import {sharedStyles, sizes, spacing} from '../theme';
import AppText from './AppText';
import DurationInput from './DurationInput';
import FieldError from './FieldError';
import RoundButton from './RoundButton';

const EXAMPLE_UNIT_COUNTS: Record<Unit, number> = {km: 5, mi: 3};

interface PaceStepperProps {
  label: string;
  unit: Unit;
  value: DurationText;
  onChange: (value: DurationText) => void;
}

const PaceStepper = ({
  label,
  unit,
  value,
  onChange,
}: PaceStepperProps): ReactElement => {
  const {data: paceSec, error} = paceSchema.safeParse(value);
  const unitCount = EXAMPLE_UNIT_COUNTS[unit];

  const handleStep = (stepSec: number) => {
    const typedSec = parseDurationSec(value) || 0;
    onChange(createDurationText(roundToPaceStep(typedSec + stepSec)));
  };

  return (
    <View style={styles.stepper}>
      <View style={styles.controls}>
        <RoundButton
          icon="minus"
          tone="tinted"
          size={sizes.touchTarget}
          label={`${PACE_STEP_SEC} seconds faster`}
          onPress={() => handleStep(-PACE_STEP_SEC)}
        />
        <DurationInput
          isLarge
          label={label}
          value={value}
          onChange={onChange}
          isInvalid={error !== undefined}
        />
        <RoundButton
          icon="plus"
          tone="tinted"
          size={sizes.touchTarget}
          label={`${PACE_STEP_SEC} seconds slower`}
          onPress={() => handleStep(PACE_STEP_SEC)}
        />
      </View>
      <FieldError message={error?.issues[0]?.message} />
      {paceSec !== undefined && (
        <AppText variant="caption">{`per ${unit} · ${unitCount} ${unit} in ${formatElapsedTime(paceSec * unitCount)}`}</AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {alignItems: 'center', gap: spacing.sm},
  controls: {
    ...sharedStyles.row,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    gap: 0,
  },
});

export default PaceStepper;
