import type {ReactElement} from 'react';
import Card from '../../components/Card';
import OptionGrid from '../../components/OptionGrid';
import OptionTile from '../../components/OptionTile';
import PaceStepper from '../../components/PaceStepper';
import RoundButton from '../../components/RoundButton';
import {PACE_PRESETS} from '../../domain/defaultPace';
import {formatPaceWithUnit} from '../../domain/format';
import {
  createDurationText,
  type DurationText,
  paceSchema,
} from '../../domain/inputs';
import type {Unit} from '../../domain/units';
import OnboardingStep from './OnboardingStep';

interface PaceStepProps {
  unit: Unit;
  pace: DurationText;
  onChange: (pace: DurationText) => void;
  onBack: () => void;
  onNext: () => void;
}

const PaceStep = ({
  unit,
  pace,
  onChange,
  onBack,
  onNext,
}: PaceStepProps): ReactElement => {
  const parsedPace = paceSchema.safeParse(pace);
  return (
    <OnboardingStep
      stepNumber={2}
      question="What pace feels comfortable?"
      explanation="Not sure? Pick the closest. You can change it after your first run."
      onBack={onBack}
      nextControl={
        <RoundButton
          icon="arrow-right"
          label="Next"
          isDisabled={!parsedPace.success}
          onPress={onNext}
        />
      }>
      <OptionGrid label="Pace presets">
        {PACE_PRESETS.map(({name, paceSec}) => (
          <OptionTile
            key={name}
            title={name}
            details={[formatPaceWithUnit(paceSec[unit], unit)]}
            isSelected={paceSec[unit] === parsedPace.data}
            onPress={() => onChange(createDurationText(paceSec[unit]))}
          />
        ))}
      </OptionGrid>
      <Card>
        <PaceStepper
          label="Pace"
          unit={unit}
          value={pace}
          onChange={onChange}
        />
      </Card>
    </OnboardingStep>
  );
};

export default PaceStep;
